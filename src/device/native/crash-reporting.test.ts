import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from './crash-reporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

test('the app carries on when Sentry cannot start', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(Sentry.init).mockImplementationOnce(() => {
    throw new Error('No native module');
  });

  expect(startCrashReporting('https://key@sentry.example.com/1')).toBeInstanceOf(Function);
});

test('breadcrumbs lose their query strings', () => {
  startCrashReporting(undefined);
  const { beforeBreadcrumb } = jest.mocked(Sentry.init).mock.lastCall![0];

  expect(beforeBreadcrumb?.({ data: { url: '/sync?since=r1' } })).toEqual({
    data: { url: '/sync' },
  });
});
