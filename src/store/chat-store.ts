import type { StoreApi } from 'zustand/vanilla';

import {
  type ChatDraft,
  chatDraftSchema,
  type ChatHistory,
  chatHistorySchema,
} from '@/lib/assistant/chat-state';

import { loadPersistedStore, type StorageDevice } from './persisted-store';

export function loadChatHistoryStore(device: StorageDevice): Promise<StoreApi<ChatHistory>> {
  return loadPersistedStore<ChatHistory>(device, {
    key: 'chat-history',
    version: 1,
    schema: chatHistorySchema,
    initialState: { messages: [] },
  });
}

/** Apart from the history, which every keystroke would otherwise rewrite. */
export function loadChatDraftStore(device: StorageDevice): Promise<StoreApi<ChatDraft>> {
  return loadPersistedStore<ChatDraft>(device, {
    key: 'chat-draft',
    version: 1,
    schema: chatDraftSchema,
    initialState: { text: '' },
  });
}
