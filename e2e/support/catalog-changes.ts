import type { Catalog } from '@/types/catalog';

import { API_URL } from './addresses';
import type { Phone } from './phone';

export const LONG_TEXT =
  'A Panorama of the Harbour, the Customs House and the Old Courthouse, Seen from the Sea on the Morning of the Regatta, with Several Vessels Under Sail';

/** Changes the catalogue that this phone receives, and leaves the database as it is. */
export async function changeCatalog(
  phone: Phone,
  getChanges: (catalog: Catalog) => Partial<Catalog>,
): Promise<void> {
  await phone.page.route(`${API_URL}/sync*`, async (route) => {
    const catalog: Catalog = await (await fetch(`${API_URL}/sync`)).json();
    await route.fulfill({
      json: { ...catalog, ...getChanges(catalog) },
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  });
}

export function removeContent(phone: Phone): Promise<void> {
  return changeCatalog(phone, ({ museum }) => ({
    museum: {
      ...museum,
      imageUrl: null,
      imageDetails: null,
      weeklyHours: [],
      hoursExceptions: [],
      notice: null,
    },
    exhibitions: [],
    events: [],
    outlets: [],
    tours: [],
    stops: [],
    artworks: [],
    mapFloors: [],
    mapPins: [],
  }));
}

/** Gives every listing long text and no picture. */
export function lengthenListings(phone: Phone): Promise<void> {
  const noImage = { imageUrl: null, imageDetails: null };
  const changes = { ...noImage, title: LONG_TEXT, priceNote: LONG_TEXT };
  return changeCatalog(phone, ({ museum, exhibitions, events, outlets }) => ({
    museum: {
      ...museum,
      name: 'The National Gallery of Maritime Art and History',
      notice: LONG_TEXT,
    },
    exhibitions: exhibitions.map((exhibition) => ({ ...exhibition, ...changes })),
    events: events.map((event) => ({ ...event, ...changes })),
    outlets: outlets.map((outlet) => ({ ...outlet, ...noImage, name: LONG_TEXT })),
  }));
}
