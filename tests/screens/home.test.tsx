import { screen } from '@testing-library/react-native';

import { museum } from '../fixtures/catalog';
import { buildExhibition } from '../fixtures/records';
import { perform, press, renderApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';
import { resumeAt } from '../support/resume-at';

test.each([
  ['08:00', 'Opens today, 10:00 – 18:00'],
  ['12:00', 'Open today, 10:00 – 18:00'],
  ['17:30', 'Closing soon, at 18:00'],
  ['19:00', 'Closed · opens tomorrow at 10:00'],
])('at %s the hours read "%s"', async (time, expectedText) => {
  const { device } = await renderApp();

  await resumeAt(device, `2027-01-12T${time}:00Z`);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a holiday is named, with the next opening', async () => {
  const hoursExceptions = ['2027-01-11', '2027-01-12'].map((date) => ({
    date,
    period: null,
    note: 'Founders’ Day',
  }));

  await renderWithCatalog('/', { museum: { ...museum, hoursExceptions } });

  expect(screen.getByText('Founders’ Day · Closed · opens Wednesday at 10:00')).toBeVisible();
});

test('shows the museum’s notice', async () => {
  await renderWithCatalog('/', { museum: { ...museum, notice: 'Lift B is closed.' } });

  expect(screen.getByText('Lift B is closed.')).toBeVisible();
});

test('features only the exhibitions that are marked and have not ended', async () => {
  await renderWithCatalog('/', {
    exhibitions: [
      buildExhibition({ id: 'a', title: 'Featured', featured: true }),
      buildExhibition({ id: 'b', title: 'Ordinary' }),
      buildExhibition({ id: 'c', title: 'Ended', featured: true, endDate: '2027-01-10' }),
    ],
  });

  expect(screen.getByRole('button', { name: /Special exhibition/ })).toHaveTextContent(/Featured/);
});

test.each([
  ['Tours, 5 to choose', '/tours'],
  ['Map, 6 floors', '/map'],
  ['Scan, QR codes', '/scan'],
  ['What’s On, 1 today', '/whats-on'],
  ['Search art, exhibitions, events', '/search'],
  ['Ask the assistant', '/assistant'],
  ['See all: Dine & Shop', '/dine-and-shop'],
])('"%s" opens %s', async (name, expectedPathname) => {
  const app = await renderApp();

  await press(name);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('offers to continue a tour in progress after a restart', async () => {
  const app = await renderApp('/exhibition/harbour');
  await press('Start tour');

  await app.restart('/');

  expect(screen.getByRole('button', { name: /^Continue, Harbour Stories/ })).toBeVisible();
});

test('"Check again" on an empty Home fetches what has been published since', async () => {
  const emptyLists = { exhibitions: [], events: [], outlets: [], tours: [], stops: [] };
  const { server } = await renderWithCatalog('/', emptyLists);
  server.publishChanges({
    exhibitions: [buildExhibition({ id: 'a', title: 'Boats', featured: true })],
  });

  await press('Check again');

  expect(screen.getByText('Boats')).toBeVisible();
});

test('renders without the artwork index', async () => {
  const { services } = await renderApp();

  await perform(() => services.catalogRepository.store.setState({ artworkIndex: null }));

  expect(screen.getByText('Featured exhibitions')).toBeVisible();
});
