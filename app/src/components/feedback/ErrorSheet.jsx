import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useRetainedValue } from '../../hooks/useRetainedValue.js';
import { useErrorStore } from '../../stores/AppContext.js';
import { AppText } from '../base/AppText.jsx';
import { Button } from '../controls/Button.jsx';
import { Note } from './Note.jsx';
import { SheetModal } from './SheetModal.jsx';

function describeReport({ error, onDiscard }) {
  if (error.code === 'offline') {
    return {
      icon: 'cloud-offline',
      color: 'run',
      title: error.message,
      message: 'This needs a connection. Everything you log is still saved on this phone.',
    };
  }
  const title = onDiscard ? 'A change couldn’t sync' : 'That didn’t work';
  return { icon: 'alert-circle', color: 'danger', title, message: error.message };
}

export function ErrorSheet({ isVisible, onHidden }) {
  const navigation = useContext(NavigationContainerRefContext);
  const report = useRetainedValue(useErrorStore((state) => state.report));
  const dismissError = useErrorStore((state) => state.dismissError);
  if (!report) return null;

  const { error, onRetry, onDiscard } = report;
  const { message, ...headerProps } = describeReport(report);

  function openSupport() {
    navigation.navigate('Support', {
      screenName: navigation.getCurrentRoute().name,
      errorCode: error.code,
      requestId: error.requestId,
    });
  }

  const dismissBefore = (action) => () => {
    dismissError();
    action();
  };

  const footer = (
    <>
      {onRetry && <Button label="Retry" icon="refresh" onPress={dismissBefore(onRetry)} />}
      {onDiscard && (
        <Button label="Discard" variant="secondary" onPress={dismissBefore(onDiscard)} />
      )}
      <Button label="Contact support" variant="text" onPress={dismissBefore(openSupport)} />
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
      {onDiscard && <Note>It’s still on this phone. Discard undoes it.</Note>}
    </SheetModal>
  );
}
