import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner, Button } from '../../../components/index.js';

export function SupportActions({ sendError, isSending, hasMailOption, onSend, onOpenMailApp }) {
  // Above a small phone's keyboard there is room for the message and one button.
  const isKeyboardHidden = useKeyboardState((state) => !state.isVisible);

  return (
    <>
      {sendError && isKeyboardHidden && (
        <View role="alert">
          <Banner
            icon="alert-circle"
            color="danger"
            title={sendError.message}
            message={`Not sent. Code: ${sendError.code}`}
          />
        </View>
      )}
      <Button
        label={sendError ? 'Retry' : 'Send message'}
        icon={sendError ? 'refresh' : 'send'}
        isLoading={isSending}
        onPress={onSend}
      />
      {hasMailOption && isKeyboardHidden && (
        <Button
          label="Use my mail app"
          icon="mail-outline"
          variant="secondary"
          onPress={onOpenMailApp}
        />
      )}
    </>
  );
}
