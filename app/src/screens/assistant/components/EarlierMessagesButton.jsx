import { Button } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useEarlierMessages } from '../../../stores/useEarlierMessages.js';

export function EarlierMessagesButton({ assistant }) {
  const { hasEarlierMessages, loadEarlierMessages } = useEarlierMessages(assistant);
  const [loadMessages, isLoading] = useAsyncAction(loadEarlierMessages);
  if (!hasEarlierMessages) return null;
  return (
    <Button
      label="Show earlier messages"
      variant="text"
      isCompact
      isLoading={isLoading}
      onPress={loadMessages}
    />
  );
}
