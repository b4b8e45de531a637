import type { Catalog, Stop } from '@/types/catalog';

import { API_URL } from './addresses';
import { changeCatalog, LONG_TEXT } from './catalog-changes';
import type { Phone } from './phone';

export async function fetchTourStops(tourId: string): Promise<Stop[]> {
  const catalog: Catalog = await (await fetch(`${API_URL}/sync`)).json();
  return catalog.stops
    .filter((stop) => stop.tourId === tourId)
    .sort((left, right) => left.order - right.order);
}

export async function playStop(phone: Phone, tourId: string, labelNumber: number): Promise<void> {
  await phone.openApp(`/tour/${tourId}`);
  await phone.press(new RegExp(` · ${labelNumber} · `));
  await phone.press('Forward 10 seconds');
}

/** Moves to the last seconds of the current stop, which marks it as heard. */
export async function seekToEnd(phone: Phone): Promise<void> {
  await phone.findControl('Position', 'slider').click({ position: { x: 335, y: 22 } });
}

/** Leaves the player halfway through stop 3, with stop 2 heard. */
export async function startHarbourTour(phone: Phone): Promise<void> {
  await playStop(phone, 'harbour-stories-tour', 102);
  await seekToEnd(phone);
  await phone.press('Next stop');
  await phone.press('Position', 'slider');
}

export async function answerQuestion(phone: Phone, { quizQuestion }: Stop): Promise<void> {
  await phone.press(quizQuestion!.options[quizQuestion!.correctIndex]!);
}

/** Takes a kids tour from its start to its finish screen. */
export async function collectEveryStamp(phone: Phone, tourId: string): Promise<void> {
  const stops = await fetchTourStops(tourId);
  await phone.openApp(`/tour/${tourId}`);
  await phone.press('Start tour');
  for (const stop of stops) {
    await answerQuestion(phone, stop);
    await phone.press(stop === stops.at(-1) ? 'Finish tour' : /^Up next/);
  }
}

/** Gives every tour and stop a long title and no picture. */
export function lengthenTours(phone: Phone): Promise<void> {
  const changes = { imageUrl: null, imageDetails: null, title: LONG_TEXT };
  return changeCatalog(phone, ({ tours, stops }) => ({
    tours: tours.map((tour) => ({ ...tour, ...changes })),
    stops: stops.map((stop) => ({ ...stop, ...changes })),
  }));
}
