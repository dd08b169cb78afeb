import { chatFormSchema } from '@kilomile/domain';
import { useForm } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import { Sheet } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { ASSISTANT_DETAILS } from './assistantDetails.js';
import { ChatFooter } from './components/ChatFooter.jsx';
import { MessageList } from './components/MessageList.jsx';
import { useOpenPlatePhoto } from './hooks/useOpenPlatePhoto.js';
import { useOutbox } from './hooks/useOutbox.js';

/** The outbox and the draft live here, outside the modal, so that closing the chat loses neither. */
export function ChatSheet({ assistant, sessionId, isOpen, onClose }) {
  const { title, subtitle } = ASSISTANT_DETAILS[assistant];
  const today = useToday();
  const outbox = useOutbox(assistant, sessionId);
  const openPlatePhoto = useOpenPlatePhoto();
  const form = useForm({ resolver: createResolver(chatFormSchema), defaultValues: { text: '' } });

  function openCamera() {
    onClose();
    openPlatePhoto({ date: today });
  }

  const footer = (
    <ChatFooter
      assistant={assistant}
      outbox={outbox}
      form={form}
      onOpenCamera={assistant === 'nutrition' ? openCamera : undefined}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      isTall
      isScrollable={false}
      icon="sparkles"
      color="assistant"
      title={title}
      subtitle={subtitle}
      footer={footer}
      onClose={onClose}
    >
      <MessageList assistant={assistant} outbox={outbox} />
    </Sheet>
  );
}
