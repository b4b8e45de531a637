import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press, renderApp } from '../support/render-app';

test('the appearance survives a restart', async () => {
  const app = await renderApp('/settings');
  await press('Light', 'radio');

  await app.restart('/settings');

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test.each([
  [/^Raise to ear/, 'switch', { isRaiseToEarEnabled: false }],
  [/^Auto-play/, 'switch', { isAutoAdvanceEnabled: true }],
  ['1.5×', 'radio', { playbackRate: 1.5 }],
] as const)('pressing %s, a %s, sets %j', async (name, role, expectedPreferences) => {
  const { services } = await renderApp('/settings');

  await press(name, role);

  expect(services.preferencesStore.getState()).toMatchObject(expectedPreferences);
});

test('only Android discloses ML Kit, which only its scanner uses', async () => {
  await renderApp('/settings');

  expect(screen.queryAllByText(/ML Kit/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['hello@example.com', 'mailto:hello@example.com'],
  ['01632 960 123', 'tel:01632960123'],
  ['Privacy policy', 'https://example.com/privacy'],
])('"%s" opens %s', async (label, expectedUrl) => {
  const { device } = await renderApp('/settings');

  await press(label);

  expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a link that no app can open says so', async () => {
  const { device } = await renderApp('/settings');
  device.links.openUrl.mockRejectedValue(new Error('No handler.'));

  await press('01632 960 123');

  expect(screen.getByText('Couldn’t open that on this phone')).toBeOnTheScreen();
});
