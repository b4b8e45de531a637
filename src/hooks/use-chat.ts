import { useEffect } from 'react';
import { useStore } from 'zustand';

import { subscribeToResume } from '@/store/app-status-store';

import { useServices } from './use-services';

export function useChat() {
  const { chat, chatHistoryStore } = useServices();
  const messages = useStore(chatHistoryStore, (state) => state.messages);
  const { pendingMessageId, failure } = useStore(chat.store);
  const isWaiting = pendingMessageId !== null;
  const isUnanswered = !isWaiting && messages.at(-1)?.role === 'user';
  return { messages, isWaiting, failure: isUnanswered ? failure : null };
}

/** Sends an unanswered question again when the connection or the visitor returns. */
export function useReplyRetryOnResume(): void {
  const { chat, appStatusStore } = useServices();
  useEffect(
    () => subscribeToResume(appStatusStore, () => void chat.requestReply()),
    [chat, appStatusStore],
  );
}
