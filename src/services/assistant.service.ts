import type { AxiosInstance } from 'axios';

import { type AssistantReply, assistantReplySchema } from '@/lib/assistant/chat-state';
import type { components } from '@/types/api.generated';

export async function fetchAssistantReply(
  client: AxiosInstance,
  message: string,
): Promise<AssistantReply> {
  const body: components['schemas']['AssistantRequest'] = { message };
  const response = await client.post<unknown>('/assistant', body);
  return assistantReplySchema.parse(response.data);
}
