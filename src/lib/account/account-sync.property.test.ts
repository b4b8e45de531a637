import * as fc from 'fast-check';

import { addUnlocks } from '@/lib/artworks/unlocks';
import { visitor } from '@tests/fixtures/accounts';
import { hashText } from '@tests/fixtures/media';
import { buildArtwork } from '@tests/fixtures/records';
import {
  createServerWithAccounts,
  createSignedInDevice,
  listCommentBodies,
  listFavouriteIds,
} from '@tests/support/accounts';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

import { listFavourites } from './account-state';

const PUBLIC_IDS = ['first', 'second', 'third'];
const REPLY_DELAY_MS = 100;
const SETTLING_TIME_MS = 1_000_000;

const getExclusiveId = (publicId: string) => `exclusive-${publicId}`;
const getCode = (exclusiveId: string) => `code-of-${exclusiveId}`;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  operation: fc.constantFrom('save', 'remove', 'comment', 'unlock', 'restart'),
  artworkId: fc.constantFrom(...PUBLIC_IDS),
  network: fc.constantFrom('online', 'online', 'offline', 'repliesLost', 'captivePortal'),
  // 50 ms ends within a request, so that the next step interrupts it.
  waitMs: fc.constantFrom(50, 150, 6000, 31_000),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the visitor did, whichever device they used. */
type Expected = { favouriteIds: Set<string>; commentBodies: string[]; unlockIds: Set<string> };

function createServer() {
  const server = createServerWithAccounts();
  server.publishChanges({
    artworks: [
      ...PUBLIC_IDS.map((id) => buildArtwork({ id, title: id })),
      ...PUBLIC_IDS.map(getExclusiveId).map((id) =>
        buildArtwork({ id, title: id, exclusive: true, qrCodeHash: hashText(getCode(id)) }),
      ),
    ],
  });
  return server;
}

/** Returns the running app, which is a new one after a restart. */
async function runStep(app: RunningServices, { operation, artworkId }: Step, expected: Expected) {
  switch (operation) {
    case 'save':
      expected.favouriteIds.add(artworkId);
      await app.offlineQueue.setFavourite(artworkId, true);
      return app;
    case 'remove':
      expected.favouriteIds.delete(artworkId);
      await app.offlineQueue.setFavourite(artworkId, false);
      return app;
    case 'comment': {
      const body = `Comment ${expected.commentBodies.length}`;
      expected.commentBodies.push(body);
      await app.offlineQueue.postComment(artworkId, body);
      return app;
    }
    case 'unlock': {
      const id = getExclusiveId(artworkId);
      expected.unlockIds.add(id);
      const unlock = { artworkId: id, code: getCode(id), unlockedAt: new Date().toISOString() };
      app.unlocksStore.setState((state) => addUnlocks(state, [unlock]));
      return app;
    }
    case 'restart':
      return app.restart();
  }
}

function listSortedIds(items: { artworkId: string }[]): string[] {
  return items.map(({ artworkId }) => artworkId).sort();
}

test('two devices with lost replies and restarts lose and duplicate no favourite, comment or unlock', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 25 }),
    async (steps) => {
      jest.clearAllTimers();
      const server = createServer();
      const apps = [
        await startServices(await createSignedInDevice(visitor, server)),
        await startServices(await createSignedInDevice(visitor, server)),
      ];
      const expected: Expected = {
        favouriteIds: new Set(),
        commentBodies: [],
        unlockIds: new Set(),
      };
      server.delayMs = REPLY_DELAY_MS;

      for (const step of steps) {
        server.network = step.network;
        apps[step.deviceIndex] = await runStep(apps[step.deviceIndex]!, step, expected);
        await advanceTime(step.waitMs);
      }
      server.network = 'online';
      await advanceTime(SETTLING_TIME_MS);
      // Each device learns what the other sent when it is next opened.
      apps.forEach(({ accountSync }) => accountSync.requestRefresh());
      await advanceTime(20 * REPLY_DELAY_MS);

      const favouriteIds = [...expected.favouriteIds].sort();
      expect(listFavouriteIds(server).sort()).toEqual(favouriteIds);
      expect(listCommentBodies(server).sort()).toEqual(expected.commentBodies.sort());
      for (const { accountStore, unlocksStore } of apps) {
        expect(accountStore.getState().queue).toEqual([]);
        expect(listSortedIds(listFavourites(accountStore.getState()))).toEqual(favouriteIds);
        expect(listSortedIds(unlocksStore.getState().unlocks)).toEqual(
          [...expected.unlockIds].sort(),
        );
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
