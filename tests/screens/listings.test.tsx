import { screen } from '@testing-library/react-native';

import { API_URL } from '../fakes/fake-api-server';
import type { FakeDevice } from '../fakes/fake-device';
import { buildEvent, buildExhibition, buildOutlet } from '../fixtures/records';
import { perform, press, renderApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';
import { resumeAt } from '../support/resume-at';

function buildEventOn(date: string, title: string) {
  return buildEvent({
    id: title,
    title,
    startsAt: `${date}T14:00:00Z`,
    endsAt: `${date}T15:00:00Z`,
  });
}

const events = [
  buildEventOn('2027-01-20', 'Wednesday talk'),
  buildEventOn('2027-01-16', 'Saturday talk'),
  buildEventOn('2027-01-11', 'Monday talk'),
  buildEventOn('2027-01-10', 'Past talk'),
];

function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

async function pickRange(device: FakeDevice, startDate: string, endDate: string): Promise<void> {
  await press('Pick dates');
  await press(/^From, /);
  await perform(() => device.datePicker.confirmDialog(new Date(`${startDate}T12:00:00Z`)));
  await press(/^To, /);
  await perform(() => device.datePicker.confirmDialog(new Date(`${endDate}T12:00:00Z`)));
  await press('Show these dates');
}

describe('What’s On', () => {
  const EXHIBITION_TITLES = /^(Harbour Stories|Mist and Mountain|Salt and Stone|Woven Light)$/;

  test('acceptance check 9: an exhibition that ended yesterday is absent from both the current and upcoming tabs', async () => {
    await renderApp('/whats-on');
    expect(listTexts(EXHIBITION_TITLES)).toEqual(['Mist and Mountain', 'Harbour Stories']);

    await press('Upcoming', 'tab');

    expect(listTexts(EXHIBITION_TITLES)).toEqual(['Woven Light']);
  });

  test('a card shows the title, dates and location', async () => {
    await renderApp('/whats-on');

    expect(screen.getByRole('button', { name: /Mist and Mountain/ })).toHaveTextContent(
      /Until 14 March · Floor 4, Wing B/,
    );
  });

  test('offline, an exhibition ends at the museum’s midnight in summer time', async () => {
    const exhibition = buildExhibition({ id: 'mist', title: 'Mist', endDate: '2027-03-28' });
    const { device } = await renderWithCatalog('/whats-on', { exhibitions: [exhibition] });
    await perform(() => device.setOnline(false));
    await resumeAt(device, '2027-03-28T22:59:00Z');
    expect(screen.getByText(/^Last day today/)).toBeVisible();

    await perform(() => {}, 90_000);

    expect(screen.getByText('Nothing scheduled for these dates')).toBeVisible();
  });

  test('an upcoming exhibition becomes current on its first day', async () => {
    const { device } = await renderApp('/whats-on');

    await resumeAt(device, '2027-02-01T00:00:00Z');

    expect(screen.getByText('Woven Light')).toBeVisible();
  });

  test('lists events by day, without those that are past', async () => {
    await renderWithCatalog('/whats-on?tab=events', { events });

    expect(listTexts(/talk$|January$/)).toEqual([
      'Monday talk',
      'Saturday 16 January',
      'Saturday talk',
      'Wednesday 20 January',
      'Wednesday talk',
    ]);
  });

  test.each([
    ['Today', 'Monday talk'],
    ['This weekend', 'Saturday talk'],
  ])('the filter "%s" leaves the %s', async (filterName, expectedTitle) => {
    await renderWithCatalog('/whats-on?tab=events', { events });

    await press(filterName, 'radio');

    expect(listTexts(/talk$/)).toEqual([expectedTitle]);
  });

  test('a picked range includes both of its ends', async () => {
    const { device } = await renderWithCatalog('/whats-on?tab=events', { events });

    await pickRange(device, '2027-01-16', '2027-01-20');

    expect(listTexts(/talk$/)).toEqual(['Saturday talk', 'Wednesday talk']);
  });

  test('a picked range becomes the selected filter', async () => {
    const { device } = await renderApp('/whats-on');

    await pickRange(device, '2027-01-16', '2027-01-20');

    expect(screen.getByRole('radio', { name: '16 Jan – 20 Jan' })).toBeChecked();
  });

  test('a start after the end moves the end with it', async () => {
    const { device } = await renderApp('/whats-on');
    await press('Pick dates');

    await press(/^From, /);
    await perform(() => device.datePicker.confirmDialog(new Date('2027-06-30T23:30:00Z')));

    expect(screen.getByRole('button', { name: 'To, Thu 1 Jul 2027' })).toBeVisible();
  });

  test('a filter without matches says that nothing is scheduled', async () => {
    await renderApp('/whats-on?tab=upcoming');

    await press('Today', 'radio');

    expect(screen.getByText('Nothing scheduled for these dates')).toBeVisible();
  });

  test('"Show all dates" clears the filter', async () => {
    await renderApp('/whats-on?tab=upcoming');
    await press('Today', 'radio');

    await press('Show all dates');

    expect(screen.getByText('Woven Light')).toBeVisible();
  });
});

describe('Detail', () => {
  test('an exhibition shows its description, dates, price note and location', async () => {
    const exhibition = buildExhibition({ id: 'harbour', title: 'Boats', priceNote: '£12' });
    await renderWithCatalog('/whats-on', { exhibitions: [exhibition] });

    await press(/Boats/);

    for (const text of [
      'About Boats.',
      '1 October 2026 – 14 March 2027',
      '£12',
      'Floor 2 · Wing A, Old Courthouse',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('"Start tour" plays the linked tour', async () => {
    const app = await renderApp('/exhibition/harbour');

    await press('Start tour');

    expect(app.getPathname()).toBe('/player');
    expect(app.services.playback.store.getState().nowPlaying?.tour.id).toBe('harbour-tour');
  });

  test('an upcoming exhibition does not offer its tour', async () => {
    const exhibition = buildExhibition({
      id: 'mist',
      title: 'Mist',
      startDate: '2027-02-01',
      tourId: 'mist-tour',
    });

    await renderWithCatalog('/exhibition/mist', { exhibitions: [exhibition] });

    expect(screen.getByRole('button', { name: 'Show on map' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Start tour' })).toBeNull();
  });

  test.each([
    [/^Kids, Harbour Detectives/, '/tour/detectives'],
    [/^Red Sails, Ada Lin/, '/artwork/red-sails'],
    ['See all: Artworks', '/search'],
  ])('an exhibition’s %s opens %s', async (name, expectedPathname) => {
    const app = await renderApp('/exhibition/harbour');

    await press(name);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test.each([
    ['2027-03-27T14:00:00Z', '2027-03-27T15:00:00Z', 'Saturday 27 March, 14:00 – 15:00'],
    ['2027-03-28T14:00:00Z', '2027-03-28T15:00:00Z', 'Sunday 28 March, 15:00 – 16:00'],
    ['2027-01-12T20:00:00Z', '2027-01-13T00:00:00Z', 'Tomorrow, 20:00 – 00:00'],
    ['2027-01-12T10:00:00Z', '2027-01-14T16:00:00Z', '12 Jan, 10:00 – 14 Jan, 16:00'],
  ])('an event from %s to %s reads "%s"', async (startsAt, endsAt, expectedText) => {
    const event = buildEvent({ id: 'talk', title: 'Talk', startsAt, endsAt });

    await renderWithCatalog('/event/talk', { events: [event] });

    expect(screen.getByLabelText(`When, ${expectedText}`)).toBeVisible();
  });

  test.each([
    '/exhibition/salt',
    '/exhibition/absent',
    '/event/absent',
    '/locate?pinId=absent',
    '/locate?tourId=salt-tour',
  ])('%s says that it is not available', async (url) => {
    await renderApp(url);

    expect(screen.getByText('This isn’t available')).toBeVisible();
  });

  test('an open event that is unpublished says so after the next sync', async () => {
    const { server, services } = await renderApp('/event/ink-class');

    server.publishChanges({ events: [] });
    await perform(() => services.catalogRepository.syncCatalog());

    expect(screen.getByText('This isn’t available')).toBeVisible();
  });
});

describe('Dine & Shop', () => {
  test('an outlet shows its type, floor, hours and booking note', async () => {
    const outlet = buildOutlet({ id: 'cafe', name: 'Colonnade', bookingNote: 'Walk in' });

    await renderWithCatalog('/dine-and-shop', { outlets: [outlet] });

    for (const text of ['Café · Floor 1, Wing A', '10:00 – 17:00', 'Walk in']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('the outlet that a link names comes first', async () => {
    const outlets = ['a', 'b'].map((id) => buildOutlet({ id, name: `Outlet ${id}` }));

    await renderWithCatalog('/dine-and-shop?outletId=b', { outlets });

    expect(listTexts(/^Outlet/)).toEqual(['Outlet b', 'Outlet a']);
  });
});

test.each([
  '/',
  '/whats-on',
  '/whats-on?tab=events',
  '/exhibition/woven',
  '/event/ink-class',
  '/dine-and-shop',
])('offline after the first sync, %s shows only stored pictures', async (url) => {
  const app = await renderApp('/tours');
  app.server.network = 'offline';

  await app.restart(url);

  const imageSources = JSON.stringify(
    screen.container.queryAll(() => true).map(({ props }) => props.source),
  );
  expect(imageSources).toContain('file:///media/');
  expect(imageSources).not.toContain(API_URL);
});
