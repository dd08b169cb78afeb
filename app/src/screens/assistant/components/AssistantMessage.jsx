import { ADVICE_NOTICE, parseAdvice } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { IconButton, Note, Row } from '../../../components/index.js';
import { ASSISTANT_DETAILS } from '../assistantDetails.js';
import { ProposalCard } from '../proposals/ProposalCard.jsx';
import { Bubble } from './Bubble.jsx';
import { ReplyLine } from './ReplyLine.jsx';

export function AssistantMessage({ message, isLatest }) {
  const navigation = useNavigation();
  const { isAdvice, body } = parseAdvice(message.text);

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
          {body.split('\n').map((line, index) => (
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
      {isAdvice && <Note>{ADVICE_NOTICE}</Note>}
      {message.proposal && <ProposalCard message={message} isLatest={isLatest} />}
    </>
  );
}
