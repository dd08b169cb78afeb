import { formatRelativeDay, listChatMessages } from '@kilomile/domain';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { SCREEN_MARGIN, SPACING, useTheme } from '../../../theme/index.js';
import { useIsChatEmpty } from '../hooks/useIsChatEmpty.js';
import { useModelConsent } from '../hooks/useModelConsent.js';
import { AssistantMessage } from './AssistantMessage.jsx';
import { AthleteMessage } from './AthleteMessage.jsx';
import { ChatIntroduction } from './ChatIntroduction.jsx';
import { ConsentNote } from './ConsentNote.jsx';
import { EarlierMessagesButton } from './EarlierMessagesButton.jsx';
import { PendingMessage } from './PendingMessage.jsx';
import { SuggestionChip } from './SuggestionChip.jsx';

/** The list is inverted so that it opens at its newest message: its header shows at the bottom. */
export function MessageList({ assistant, outbox }) {
  const { colors } = useTheme();
  const today = useToday();
  const { needsConsent } = useModelConsent();
  const isChatEmpty = useIsChatEmpty(assistant, outbox);
  const listRef = useRef(null);
  const messages = useRecords((records) => listChatMessages(records, assistant).reverse());
  const { pendingMessages, isSending, sendMessage, retryRequest, removeRequest } = outbox;

  useEffect(() => {
    if (isSending) listRef.current?.scrollToOffset({ offset: 0 });
  }, [isSending]);

  if (isChatEmpty) return <ChatIntroduction assistant={assistant} outbox={outbox} />;

  function renderMessage({ item: message, index }) {
    const isFirstOfDay = message.date !== messages[index + 1]?.date;
    return (
      <View style={styles.entry}>
        {isFirstOfDay && (
          <AppText variant="overline" color="textSecondary" align="center">
            {formatRelativeDay(message.date, today)}
          </AppText>
        )}
        {message.role === 'user' ? (
          <AthleteMessage message={message} />
        ) : (
          <AssistantMessage
            message={message}
            isLatest={index === 0 && pendingMessages.length === 0}
          />
        )}
      </View>
    );
  }

  // A follow-up names days relative to its own, so it is offered only on that day.
  const [latestMessage] = messages;
  const isAwaitingAnswer = latestMessage?.date === today && latestMessage.decision !== 'applied';
  const followUps = isAwaitingAnswer && !isSending ? latestMessage.suggestions : [];
  const latestEntries = (
    <>
      {pendingMessages.map((message) => (
        <View key={message.request.requestId} style={styles.entry}>
          <PendingMessage
            assistant={assistant}
            message={message}
            onRetry={retryRequest}
            onDelete={removeRequest}
          />
        </View>
      ))}
      <Row isWrapping justify="flex-end" style={styles.followUps}>
        {followUps.map((suggestion) => (
          <SuggestionChip
            key={suggestion.text}
            label={suggestion.text}
            isFollowUp
            onPress={() => sendMessage(suggestion)}
          />
        ))}
      </Row>
      {needsConsent && (
        <View style={styles.consent}>
          <ConsentNote />
        </View>
      )}
    </>
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={latestEntries}
      ListFooterComponent={<EarlierMessagesButton assistant={assistant} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={[styles.list, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: SPACING.xs, borderBottomWidth: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SCREEN_MARGIN },
  entry: { gap: SPACING.sm, paddingTop: SPACING.md },
  consent: { paddingVertical: SPACING.lg },
  followUps: { rowGap: 0, paddingTop: SPACING.xs },
});
