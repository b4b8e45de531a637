import { useStore } from 'zustand';

import { useServices } from './use-services';

export function useChat() {
  const { chat, chatHistoryStore } = useServices();
  const messages = useStore(chatHistoryStore, (state) => state.messages);
  const { pendingMessageId, failure } = useStore(chat.store);
  const isWaiting = pendingMessageId !== null;
  const isUnanswered = !isWaiting && messages.at(-1)?.role === 'user';
  return { messages, isWaiting, failure: isUnanswered ? failure : null };
}
