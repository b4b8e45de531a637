import type { CoreServices } from './core-services';

export type AssistantServices = Awaited<ReturnType<typeof loadAssistantServices>>;

export async function loadAssistantServices(_services: CoreServices) {
  return {};
}
