import { expect } from '@playwright/test';

import { changeCatalog } from '../support/catalog-changes';
import { defineScene } from '../support/scene';
import {
  answerQuestion,
  fetchTourStops,
  lengthenTours,
  playStop,
  startHarbourTour,
} from '../support/tours';

defineScene('player', startHarbourTour);

defineScene('player-empty', async (phone) => {
  await phone.openApp('/player');
  await expect(phone.findText('Nothing is playing')).toBeVisible();
});

defineScene('player-loading', async (phone) => {
  await phone.page.route('**/*.m4a', () => {});
  await playStop(phone, 'harbour-stories-tour', 105);
  await expect(phone.findText('Loading…')).toBeVisible();
});

defineScene('player-long-text', async (phone) => {
  await lengthenTours(phone);
  await playStop(phone, 'harbour-stories-tour', 102);
});

defineScene('player-stop-list', async (phone) => {
  await startHarbourTour(phone);
  await phone.press('Stop list');
});

defineScene('player-speed', async (phone) => {
  await startHarbourTour(phone);
  await phone.press(/Speed$/);
});

defineScene('player-video', (phone) => playStop(phone, 'harbour-stories-tour', 104));

defineScene('player-failed', async (phone) => {
  await startHarbourTour(phone);
  await phone.simulate({ isOffline: true });
  await phone.press('Previous stop');
});

defineScene('player-at-ear', async (phone) => {
  await startHarbourTour(phone);
  await phone.simulate({ isRaised: true });
  await expect(phone.findText('Playing at your ear')).toBeVisible();
});

defineScene('player-building-history', (phone) => playStop(phone, 'building-history', 506));

defineScene('player-long-timeline', async (phone) => {
  await changeCatalog(phone, ({ stops }) => ({
    stops: stops.map((stop) => ({ ...stop, timelineYear: 1900 + 10 * stop.order })),
  }));
  await playStop(phone, 'harbour-stories-tour', 109);
  await expect(phone.findControl('Go to 1990')).toBeInViewport({ ratio: 0.9 });
});

defineScene('player-kids', async (phone) => {
  const [firstStop] = await fetchTourStops('harbour-detectives');
  await playStop(phone, 'harbour-detectives', 701);
  await answerQuestion(phone, firstStop!);
  await phone.press(/^Up next/);
  await phone.press('Forward 10 seconds');
});

defineScene('player-kids-hint', async (phone) => {
  await playStop(phone, 'harbour-detectives', 701);
  await phone.press('Bananas');
});

defineScene('player-kids-answered', async (phone) => {
  await playStop(phone, 'harbour-detectives', 701);
  await phone.press('Washing');
});
