import { useEffect, useState } from 'react';
import { Button, EmptyState, Screen, ScreenHeader } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useErrorStore, useHealthStore, useServices } from '../../stores/AppContext.js';
import { subscribeToResume } from '../../utils/appResume.js';
import { HealthConnection } from './components/HealthConnection.jsx';
import { HealthIntroduction } from './components/HealthIntroduction.jsx';
import { useHealthStatus } from './useHealthStatus.js';

// The athlete leaves the app to install the source, or to change its permissions.
function useCurrentAccess() {
  const refreshAccess = useHealthStore((state) => state.refreshAccess);
  const runBackgroundTask = useErrorStore((state) => state.runBackgroundTask);

  useEffect(() => {
    const checkAccess = () => runBackgroundTask(refreshAccess);
    checkAccess();
    return subscribeToResume(checkAccess);
  }, [refreshAccess, runBackgroundTask]);

  return useHealthStore((state) => state.access);
}

export function HealthScreen({ navigation }) {
  const { health } = useServices();
  const openUrl = useOpenUrl();
  const access = useCurrentAccess();
  const status = useHealthStatus();
  const connectSource = useHealthStore((state) => state.connectSource);
  const [hasAsked, setHasAsked] = useState(false);
  const [requestConnection, isConnecting] = useAsyncAction(async () => {
    await connectSource();
    setHasAsked(true);
  });
  const header = <ScreenHeader title={health.name} hasBackButton />;

  if (status === 'unavailable') {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="watch"
          title={`This phone has no ${health.name}`}
          message="You can still bring in your watch’s runs as FIT, TCX or GPX files."
        >
          <Button label="Import a file" onPress={() => navigation.navigate('Import')} />
        </EmptyState>
      </Screen>
    );
  }

  if (status === 'notInstalled') {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="watch"
          title={`Get ${health.name} first`}
          message="It passes your watch’s workouts on to Kilomile. Install or update it, then come back here."
        >
          <Button label="Open Google Play" onPress={() => openUrl(health.installUrl)} />
        </EmptyState>
      </Screen>
    );
  }

  const connectButton = (status === 'off' || status === 'revoked') && (
    <Button
      icon="heart"
      label={status === 'off' ? 'Connect' : 'Allow access'}
      isLoading={isConnecting || access === null}
      onPress={requestConnection}
    />
  );

  return (
    <Screen header={header} footer={connectButton}>
      {status === 'off' ? (
        <HealthIntroduction isRefused={hasAsked && access === 'denied'} />
      ) : (
        <HealthConnection status={status} />
      )}
    </Screen>
  );
}
