import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useRetainedValue } from '../../hooks/useRetainedValue.js';
import { useAuthStore, useErrorStore } from '../../stores/AppContext.js';
import { AppText } from '../base/AppText.jsx';
import { Button } from '../controls/Button.jsx';
import { Note } from './Note.jsx';
import { SheetModal } from './SheetModal.jsx';

function describeReport({ error, onDiscard }, isSignedIn) {
  if (error.code === 'offline') {
    return {
      icon: 'cloud-offline',
      color: 'run',
      title: error.message,
      message: isSignedIn
        ? 'This needs a connection. Everything you log is still saved on this phone.'
        : 'Signing in needs a connection. Check your Wi-Fi or mobile data, then try again.',
    };
  }
  const title = onDiscard ? 'A change couldn’t sync' : 'That didn’t work';
  return { icon: 'alert-circle', color: 'danger', title, message: error.message };
}

export function ErrorSheet({ isVisible, onHidden }) {
  const navigation = useContext(NavigationContainerRefContext);
  const report = useRetainedValue(useErrorStore((state) => state.report));
  const retryError = useErrorStore((state) => state.retryError);
  const discardError = useErrorStore((state) => state.discardError);
  const dismissError = useErrorStore((state) => state.dismissError);
  const isSignedIn = useAuthStore((state) => state.credentials !== null);
  if (!report) return null;

  const { error, subject, onRetry, onDiscard } = report;
  const { message, ...headerProps } = describeReport(report, isSignedIn);

  function openSupport() {
    dismissError();
    navigation.navigate('Support', {
      screenName: navigation.getCurrentRoute().name,
      errorCode: error.code,
      requestId: error.requestId,
    });
  }

  const footer = (
    <>
      {onRetry && <Button label="Retry" icon="refresh" onPress={retryError} />}
      {onDiscard && <Button label="Discard" variant="secondary" onPress={discardError} />}
      <Button label="Contact support" variant="text" onPress={openSupport} />
    </>
  );

  return (
    <SheetModal
      isVisible={isVisible}
      onHidden={onHidden}
      onClose={dismissError}
      subtitle={`Code: ${error.code}`}
      footer={footer}
      {...headerProps}
    >
      <AppText role="alert">{message}</AppText>
      {onDiscard && (
        <Note>{`The change to ${subject} is still on this phone. Discard undoes it.`}</Note>
      )}
    </SheetModal>
  );
}
