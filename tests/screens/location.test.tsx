import { screen } from '@testing-library/react-native';

import type { MapPin } from '@/types/catalog';

import { buildCatalog } from '../fixtures/catalog';
import { buildArtwork, buildFloor, buildPin } from '../fixtures/records';
import { LOCKED_TITLE } from '../support/collection';
import { press, renderApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';

const { mapPins, artworks } = buildCatalog();

test('shows the pin’s name, floor and wing', async () => {
  await renderApp('/location/pin-toilets');

  expect(screen.getByRole('heading', { name: 'Toilets' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Floor 4, Wing A, Old Courthouse/ })).toBeVisible();
});

test.each([
  ['its plan', 'pin-studio', /Show on map$/, '/locate'],
  ['an event', 'pin-studio', 'Ink painting for beginners, Mon 11 Jan, 14:00', '/event/ink-class'],
  ['a tour stop', 'pin-101', /^Harbour Stories, Welcome/, '/player'],
  ['an artwork', 'pin-102', /^Red Sails, Ada Lin/, '/artwork/red-sails'],
  ['an outlet on the same floor', 'pin-studio', /^Colonnade Café/, '/locate'],
])('links to %s', async (_description, pinId, name, expectedPathname) => {
  const app = await renderApp(`/location/${pinId}`);

  await press(name);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('includes the artworks at the other pins of its room', async () => {
  await renderWithCatalog('/location/pin-101', {
    mapPins: [...mapPins, buildPin({ id: 'pin-far-wall', x: 0.6 })],
    artworks: [buildArtwork({ id: 'quay', title: 'Quay', pinId: 'pin-far-wall' })],
  });

  expect(screen.getByText('Quay')).toBeVisible();
});

test('hints at a locked work without naming it', async () => {
  await renderWithCatalog('/location/pin-101', {
    artworks: artworks.map((artwork) => ({ ...artwork, pinId: 'pin-101' })),
  });

  expect(screen.getByText(/^An app-only work is hidden nearby/)).toBeVisible();
  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

test('lists other toilets nearest floor first, in the same wing where there is a choice', async () => {
  const buildToilet = (level: number, wing: MapPin['wing']) =>
    buildPin({ id: `${level}${wing}`, level, wing, category: 'facility', facilityType: 'toilet' });
  const toilets = [
    buildToilet(1, 'B'),
    buildToilet(3, 'A'),
    buildToilet(3, 'B'),
    buildToilet(4, 'B'),
  ];

  await renderWithCatalog('/location/pin-toilets', { mapPins: [...mapPins, ...toilets] });

  expect(screen.getAllByText(/^Floor \d, Wing/).map(({ props }) => props.children)).toEqual([
    'Floor\u00a04, Wing\u00a0B',
    'Floor\u00a03, Wing\u00a0A',
    'Floor\u00a01, Wing\u00a0B',
  ]);
});

test('a lift says what each other floor holds', async () => {
  const lifts = [1, 3].map((level) =>
    buildPin({ id: `lift-${level}`, level, category: 'facility', facilityType: 'lift' }),
  );

  await renderWithCatalog('/location/lift-3', {
    mapPins: [...mapPins, ...lifts],
    mapFloors: [{ ...buildFloor(1), name: 'Entrance' }, buildFloor(3)],
  });

  expect(screen.getByText('2 floors down · Entrance')).toBeVisible();
});

test('an unknown pin says that it is not available', async () => {
  await renderApp('/location/absent');

  expect(screen.getByText('This isn’t available')).toBeVisible();
});
