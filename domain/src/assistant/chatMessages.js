import { sortBy } from '../collections/collections.js';

export const ASSISTANTS = ['coach', 'nutrition'];

// Both ids derive from the request's, so that a repeated request cannot add a second pair.
function getQuestionId(requestId) {
  return `${requestId}:0`;
}

export function getReplyId(requestId) {
  return `${requestId}:1`;
}

/** Returns the chat message records of one `request` and its `reply`. */
export function createChatExchange({ assistant, request, reply, date, createdAt }) {
  const defaults = {
    assistant,
    date,
    createdAt,
    attachment: null,
    proposal: null,
    decision: null,
    suggestions: [],
  };
  const { requestId, text, attachment = null } = request;
  return [
    { ...defaults, id: getQuestionId(requestId), role: 'user', text, attachment },
    { ...defaults, id: getReplyId(requestId), role: 'assistant', ...reply },
  ];
}

/** Returns the messages of `assistant` in `records`, oldest first. */
export function listChatMessages(records, assistant) {
  return sortBy(
    Object.values(records.chatMessage).filter((message) => message.assistant === assistant),
    ({ createdAt, id }) => `${createdAt} ${id}`,
  );
}
