import { createStore, type StoreApi } from 'zustand/vanilla';

import { RefusedRequestError, UnreachableApiError } from '@/lib/api/api-error';

import {
  type AssistantReply,
  type ChatHistory,
  type ChatMessage,
  MAX_STORED_MESSAGE_COUNT,
} from './chat-state';

export type ChatFailure = 'noReply' | 'rateLimited';
export type ChatRequestState = { pendingMessageId: string | null; failure: ChatFailure };

type Dependencies = {
  historyStore: StoreApi<ChatHistory>;
  fetchReply(message: string): Promise<AssistantReply>;
  generateId(): string;
  reportError(error: unknown): void;
};

/** Outlives the screen, so that a reply still arrives after the visitor has left it. */
export class ChatController {
  /** `failure` explains a last question that is neither pending nor answered. */
  readonly store = createStore<ChatRequestState>(() => ({
    pendingMessageId: null,
    failure: 'noReply',
  }));

  constructor(private readonly dependencies: Dependencies) {}

  /** Stores the question before the request, so that no failure can lose it. */
  async sendQuestion(text: string): Promise<void> {
    if (this.store.getState().pendingMessageId) return;
    this.appendMessage({ role: 'user', text: text.trim() });
    await this.requestReply();
  }

  /** Asks for the reply to the last message, if that is a question without one. */
  async requestReply(): Promise<void> {
    const question = this.dependencies.historyStore.getState().messages.at(-1);
    if (question?.role !== 'user' || this.store.getState().pendingMessageId) return;
    // Clearing the history abandons the request.
    const isStillPending = () => this.store.getState().pendingMessageId === question.id;

    this.store.setState({ pendingMessageId: question.id });
    try {
      const { reply, screenLinks } = await this.dependencies.fetchReply(question.text);
      if (isStillPending()) this.appendMessage({ role: 'assistant', text: reply, screenLinks });
    } catch (error) {
      if (isStillPending()) this.store.setState({ failure: this.classifyError(error) });
    }
    if (isStillPending()) this.store.setState({ pendingMessageId: null });
  }

  clearHistory(): void {
    this.store.setState({ pendingMessageId: null });
    this.dependencies.historyStore.setState({ messages: [] });
  }

  private appendMessage(fields: Omit<ChatMessage, 'id' | 'createdAt'>): void {
    const { historyStore, generateId } = this.dependencies;
    const message = { ...fields, id: generateId(), createdAt: new Date().toISOString() };
    historyStore.setState(({ messages }) => ({
      messages: [...messages, message].slice(-MAX_STORED_MESSAGE_COUNT),
    }));
  }

  private classifyError(error: unknown): ChatFailure {
    if (error instanceof RefusedRequestError && error.code === 'rate_limited') return 'rateLimited';
    if (!(error instanceof UnreachableApiError)) this.dependencies.reportError(error);
    return 'noReply';
  }
}
