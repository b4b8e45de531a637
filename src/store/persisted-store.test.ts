import { DEFAULT_PREFERENCES } from '@/lib/preferences/preferences';
import { FakeDevice } from '@tests/fakes/fake-device';

import { loadPreferencesStore } from './preferences-store';

test('a change is read back at the next launch', async () => {
  const device = new FakeDevice();
  (await loadPreferencesStore(device)).setState({ playbackRate: 2 });

  expect((await loadPreferencesStore(device)).getState().playbackRate).toBe(2);
});

test.each([
  ['truncated', '{"state":{"appear'],
  ['invalid', '{"state":{"playbackRate":"fast"},"version":1}'],
])('a %s value gives the defaults and is reported', async (_, storedValue) => {
  const device = new FakeDevice();
  device.keyValueStorage.values.set('preferences', storedValue);

  const store = await loadPreferencesStore(device);

  expect(store.getState()).toEqual(DEFAULT_PREFERENCES);
  expect(device.reportError).toHaveBeenCalledTimes(1);
});
