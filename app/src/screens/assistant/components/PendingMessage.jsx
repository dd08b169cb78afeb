import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText, Button, ErrorCode, IconButton, Row } from '../../../components/index.js';
import { ASSISTANT_DETAILS } from '../assistantDetails.js';
import { AthleteMessage } from './AthleteMessage.jsx';
import { TypingIndicator } from './TypingIndicator.jsx';

/** A message without a reply yet. After a restart it has neither `isSending` nor an `error`. */
export function PendingMessage({
  assistant,
  message: { request, isSending, error },
  onRetry,
  onDelete,
}) {
  const navigation = useNavigation();

  function contactSupport() {
    const { screenName } = ASSISTANT_DETAILS[assistant];
    navigation.navigate('Support', {
      screenName,
      errorCode: error.code,
      requestId: error.requestId,
    });
  }

  const failure = (
    <>
      <View role="alert">
        <AppText variant="captionStrong" color="danger" align="right">
          {error?.message ?? 'This wasn’t answered.'}
        </AppText>
        {error && <ErrorCode code={error.code} align="right" />}
      </View>
      <Row justify="flex-end" isWrapping>
        {error && (
          <Button label="Contact support" variant="text" isCompact onPress={contactSupport} />
        )}
        <IconButton
          icon="trash-outline"
          label="Delete message"
          fill="input"
          onPress={() => onDelete(request)}
        />
        <Button label="Retry" icon="refresh" isCompact onPress={() => onRetry(request)} />
      </Row>
    </>
  );

  return (
    <>
      <AthleteMessage message={request} />
      {isSending ? <TypingIndicator /> : failure}
    </>
  );
}
