import { REQUEST_TIMEOUT_MS } from '@/lib/api/api-client';
import { advanceTime, startServices } from '@tests/support/start-services';

import { redeemCode } from './redeem-code';

test('on a stalled connection, an unknown code is unverified after the request timeout', async () => {
  const app = await startServices();
  app.server.delayMs = Infinity;
  const handleResult = jest.fn();

  void redeemCode(app, 'ABCD2345').then(handleResult);
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(handleResult).toHaveBeenCalledWith({ outcome: 'failed', failure: 'unverified' });
});
