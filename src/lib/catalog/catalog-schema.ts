import * as z from 'zod';

import type { Artwork, CatalogDelta, CoreCatalog, Stop, Tour } from '@/types/catalog';

const text = z.string();
const optionalText = z.string().nullable();
const wing = z.enum(['A', 'B']);
const openingPeriod = { opensAt: text, closesAt: text };
// A media URL names a file on the phone, so it must have no other form.
const mediaUrl = z.string().regex(/^\/media\/\w+\.\w+$/);
const imageDetails = z
  .object({
    width: z.number(),
    height: z.number(),
    byteCount: z.number(),
    thumbnailUrl: mediaUrl,
    thumbnailByteCount: z.number(),
    altText: text,
  })
  .nullable();
const imageFields = { imageUrl: mediaUrl.nullable(), imageDetails };

const museumSchema = z.object({
  ...imageFields,
  name: text,
  timeZone: text,
  utcOffsetTransitions: z.array(z.object({ startsAt: text, offsetMinutes: z.number() })),
  weeklyHours: z.array(z.object({ ...openingPeriod, weekday: z.number() })),
  hoursExceptions: z.array(
    z.object({ date: text, period: z.object(openingPeriod).nullable(), note: text }),
  ),
  wingAName: optionalText,
  wingBName: optionalText,
  address: optionalText,
  contactEmail: optionalText,
  contactPhone: optionalText,
  privacyUrl: optionalText,
  notice: optionalText,
});

const exhibitionSchema = z.object({
  ...imageFields,
  id: text,
  title: text,
  summary: text,
  kind: z.enum(['longTerm', 'special']),
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable(),
  featured: z.boolean(),
  priceNote: optionalText,
  floor: z.number(),
  wing,
  pinId: text,
  tourId: optionalText,
});

const eventSchema = z.object({
  ...imageFields,
  id: text,
  title: text,
  description: text,
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  priceNote: optionalText,
  locationPinId: text,
});

const outletSchema = z.object({
  ...imageFields,
  id: text,
  name: text,
  type: z.enum(['restaurant', 'cafe', 'shop']),
  description: text,
  hours: text,
  bookingNote: optionalText,
  pinId: text,
});

export const tourSchema = z.object({
  ...imageFields,
  id: text,
  title: text,
  summary: text,
  category: z.enum(['display', 'special', 'building', 'kids']),
  audience: z.enum(['adult', 'child']),
  durationMin: z.number(),
  stopIds: z.array(text),
  exhibitionId: optionalText,
}) satisfies z.ZodType<Tour>;

export const stopSchema = z.object({
  ...imageFields,
  id: text,
  tourId: text,
  order: z.number(),
  labelNumber: z.number(),
  title: text,
  artworkId: optionalText,
  mediaType: z.enum(['audio', 'video']),
  mediaUrl,
  mediaByteCount: z.number(),
  durationSec: z.number(),
  transcript: text,
  pinId: optionalText,
  quizQuestion: z
    .object({
      prompt: text,
      options: z.array(text),
      correctIndex: z.number(),
      hint: text,
      explanation: text,
    })
    .nullable(),
  timelineYear: z.number().nullable(),
  historicImageUrl: mediaUrl.nullable(),
  historicImageDetails: imageDetails,
}) satisfies z.ZodType<Stop>;

export const artworkSchema = z.object({
  ...imageFields,
  id: text,
  accessionNumber: optionalText,
  title: text,
  artist: text,
  year: text,
  medium: text,
  body: text,
  exclusive: z.boolean(),
  qrCode: optionalText,
  qrCodeHash: optionalText,
  silhouetteUrl: mediaUrl.nullable(),
  silhouetteDetails: imageDetails,
  stopId: optionalText,
  exhibitionId: optionalText,
  pinId: optionalText,
}) satisfies z.ZodType<Artwork>;

const mapFloorSchema = z.object({
  level: z.number(),
  name: text,
  imageUrl: mediaUrl,
  imageByteCount: z.number(),
  width: z.number(),
  height: z.number(),
  version: z.number(),
});

const mapPinSchema = z.object({
  id: text,
  name: text,
  level: z.number(),
  x: z.number(),
  y: z.number(),
  wing,
  category: z.enum(['exhibition', 'outlet', 'facility', 'stop', 'venue']),
  facilityType: z.enum(['toilet', 'lift']).nullable(),
  refId: optionalText,
});

export const coreCatalogSchema = z.object({
  revision: z.string().regex(/^\w+$/),
  museum: museumSchema,
  exhibitions: z.array(exhibitionSchema),
  events: z.array(eventSchema),
  outlets: z.array(outletSchema),
  tours: z.array(tourSchema),
  stops: z.array(stopSchema),
  mapFloors: z.array(mapFloorSchema),
  mapPins: z.array(mapPinSchema),
}) satisfies z.ZodType<CoreCatalog>;

const removedIdsSchema = z.object({
  exhibitions: z.array(text),
  events: z.array(text),
  outlets: z.array(text),
  tours: z.array(text),
  stops: z.array(text),
  artworks: z.array(text),
  mapPins: z.array(text),
}) satisfies z.ZodType<CatalogDelta['removedIds']>;

/** A full catalogue or a delta. The caller validates the artworks in batches. */
export const syncReplySchema = coreCatalogSchema.extend({
  artworks: z.array(z.unknown()),
  removedIds: removedIdsSchema.optional(),
});
