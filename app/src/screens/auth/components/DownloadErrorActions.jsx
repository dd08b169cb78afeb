import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useAuthStore, useSyncStore } from '../../../stores/AppContext.js';

export function DownloadErrorActions({ error }) {
  const navigation = useNavigation();
  // The screen shows a failure itself, so a retry must not also open the Error sheet.
  const [retryDownload, isRetrying] = useAsyncAction(
    useSyncStore((state) => state.syncInBackground),
  );
  const [signOut] = useAsyncAction(useAuthStore((state) => state.signOut));

  function openSupport() {
    navigation.navigate('Support', {
      screenName: 'Download',
      errorCode: error.code,
      requestId: error.requestId,
    });
  }

  return (
    <>
      <Button label="Retry" icon="refresh" isLoading={isRetrying} onPress={retryDownload} />
      <Row justify="center" isWrapping>
        <Button label="Contact support" variant="text" isCompact onPress={openSupport} />
        <Button label="Sign out" variant="text" isCompact onPress={signOut} />
      </Row>
    </>
  );
}
