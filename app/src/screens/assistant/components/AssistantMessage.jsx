import { useNavigation } from '@react-navigation/native';
import { IconButton, Row } from '../../../components/index.js';
import { ASSISTANT_DETAILS } from '../assistantDetails.js';
import { Bubble } from './Bubble.jsx';
import { ProposalCard } from './ProposalCard.jsx';
import { ReplyLine } from './ReplyLine.jsx';

export function AssistantMessage({ message }) {
  const navigation = useNavigation();

  function reportReply() {
    navigation.navigate('Support', {
      screenName: ASSISTANT_DETAILS[message.assistant].screenName,
      message: `I’d like to report this reply:\n\n${message.text}`,
    });
  }

  return (
    <>
      <Row align="flex-end" gap="xs">
        <Bubble accessible>
          {message.text.split('\n').map((line, index) => (
            <ReplyLine key={index} line={line} />
          ))}
        </Bubble>
        <IconButton
          icon="flag-outline"
          label="Report this reply"
          fill="transparent"
          color="textSecondary"
          onPress={reportReply}
        />
      </Row>
      {message.proposal && <ProposalCard message={message} />}
    </>
  );
}
