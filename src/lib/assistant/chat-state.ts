import * as z from 'zod';

import type { components } from '@/types/api.generated';

export const MAX_MESSAGE_LENGTH = 500;
export const MAX_STORED_MESSAGE_COUNT = 100;

export type ScreenLink = components['schemas']['ScreenLink'];

const screenLinkSchema = z.object({
  screen: z.enum([
    'exhibition',
    'event',
    'artwork',
    'tour',
    'pin',
    'whatsOn',
    'tours',
    'dineAndShop',
    'map',
    'search',
  ]),
  id: z.string().nullish(),
}) satisfies z.ZodType<ScreenLink>;

/** A link to a screen that this version of the app lacks is dropped. */
export const assistantReplySchema = z.object({
  reply: z.string(),
  screenLinks: z
    .array(z.unknown())
    .nullish()
    .transform((links) => links?.flatMap((link) => screenLinkSchema.safeParse(link).data ?? [])),
});

const chatMessageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAt: z.iso.datetime(),
  screenLinks: z.array(screenLinkSchema).optional(),
});

export const chatHistorySchema = z.object({ messages: z.array(chatMessageSchema) });
export const chatDraftSchema = z.object({ text: z.string() });

export type AssistantReply = z.infer<typeof assistantReplySchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatHistory = z.infer<typeof chatHistorySchema>;
export type ChatDraft = z.infer<typeof chatDraftSchema>;
