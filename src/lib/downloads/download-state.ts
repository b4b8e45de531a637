import * as z from 'zod';

import { stopSchema, tourSchema } from '@/lib/catalog/catalog-schema';

const tourContentSchema = z.object({ tour: tourSchema, stops: z.array(stopSchema) });

const tourDownloadSchema = z.object({
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  /** The version that the visitor asked for, or its update. */
  target: tourContentSchema,
  /** The last version that was complete. It plays until `target` is complete too. */
  installed: tourContentSchema.nullable(),
});

export const downloadsSchema = z.object({ downloads: z.record(z.string(), tourDownloadSchema) });

export type TourDownload = z.infer<typeof tourDownloadSchema>;
export type DownloadsState = z.infer<typeof downloadsSchema>;
