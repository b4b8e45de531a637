import { addUnlocks, removeAccountUnlocks } from './unlocks';

const scannedUnlock = {
  artworkId: 'cat',
  unlockedAt: '2027-01-11T11:00:00Z',
  code: 'CAT234567892',
};
const accountUnlock = { artworkId: 'cat', unlockedAt: '2027-01-01T11:00:00Z', code: null };

test('an unlock from an account does not erase a scanned code', () => {
  expect(addUnlocks({ unlocks: [scannedUnlock] }, [accountUnlock]).unlocks).toEqual([
    scannedUnlock,
  ]);
});

test('a scan adds its code to an unlock from an account', () => {
  expect(addUnlocks({ unlocks: [accountUnlock] }, [scannedUnlock]).unlocks).toEqual([
    { ...accountUnlock, code: scannedUnlock.code },
  ]);
});

test('removing account unlocks keeps the scanned ones', () => {
  const unlocks = [scannedUnlock, { ...accountUnlock, artworkId: 'whale' }];

  expect(removeAccountUnlocks({ unlocks }).unlocks).toEqual([scannedUnlock]);
});
