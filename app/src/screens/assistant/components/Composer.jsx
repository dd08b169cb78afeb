import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldError, InputBox, Row } from '../../../components/index.js';
import { RADIUS, SIZES } from '../../../theme/index.js';
import { ASSISTANT_DETAILS } from '../assistantDetails.js';
import { useIsChatEmpty } from '../hooks/useIsChatEmpty.js';
import { useVoiceInput } from '../hooks/useVoiceInput.js';
import { CommonQuestions } from './CommonQuestions.jsx';
import { MicrophoneNotice } from './MicrophoneNotice.jsx';
import { RecorderBar } from './RecorderBar.jsx';
import { RoundButton } from './RoundButton.jsx';

/** Shows a camera button only with `onOpenCamera`. */
export function Composer({ assistant, outbox, form, onOpenCamera }) {
  const { sendMessage, isSending, sessionId } = outbox;
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const voiceInput = useVoiceInput((text) => sendMessage({ text, attachment: 'voice' }));
  const isChatEmpty = useIsChatEmpty(assistant, outbox);
  const hasText = field.value.trim() !== '';

  const submitForm = form.handleSubmit(({ text }) => {
    form.reset();
    sendMessage({ text });
  });

  function sendDraft() {
    if (hasText && !isSending) submitForm();
  }

  if (voiceInput.status === 'recording' || voiceInput.status === 'transcribing')
    return <RecorderBar voiceInput={voiceInput} />;

  return (
    <>
      {voiceInput.status === 'denied' && !hasText && <MicrophoneNotice />}
      {!hasText && !isChatEmpty && (
        <CommonQuestions
          assistant={assistant}
          sessionId={sessionId}
          isDisabled={isSending}
          onSend={sendMessage}
        />
      )}
      {hasText && <FieldError message={fieldState.error?.message} />}
      <Row>
        {onOpenCamera && (
          <RoundButton icon="camera-outline" label="Add a plate photo" onPress={onOpenCamera} />
        )}
        <InputBox
          aria-label="Message"
          placeholder={ASSISTANT_DETAILS[assistant].placeholder}
          value={field.value}
          isInvalid={hasText && fieldState.invalid}
          returnKeyType="send"
          submitBehavior="submit"
          onChangeText={field.onChange}
          onSubmitEditing={sendDraft}
          style={styles.box}
          inputStyle={styles.input}
        />
        {hasText ? (
          <RoundButton
            icon="arrow-up"
            label="Send"
            isPrimary
            isDisabled={isSending}
            onPress={sendDraft}
          />
        ) : (
          <RoundButton
            icon="mic"
            label="Record a message"
            isPrimary
            isDisabled={isSending}
            onPress={voiceInput.startRecording}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, borderRadius: RADIUS.round },
  input: { minHeight: SIZES.touchTarget },
});
