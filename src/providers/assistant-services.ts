import { ChatController } from '@/lib/assistant/chat-controller';
import { fetchAssistantReply } from '@/services/assistant.service';
import { loadChatDraftStore, loadChatHistoryStore } from '@/store/chat-store';

import type { CoreServices } from './core-services';

export type AssistantServices = Awaited<ReturnType<typeof loadAssistantServices>>;

export async function loadAssistantServices({ device, apiClient }: CoreServices) {
  const [chatHistoryStore, chatDraftStore] = await Promise.all([
    loadChatHistoryStore(device),
    loadChatDraftStore(device),
  ]);
  const chat = new ChatController({
    historyStore: chatHistoryStore,
    fetchReply: (message) => fetchAssistantReply(apiClient, message),
    generateId: () => device.crypto.generateUuid(),
    reportError: device.reportError,
  });
  return { chat, chatHistoryStore, chatDraftStore };
}
