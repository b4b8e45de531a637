import * as Sentry from '@sentry/react-native';

/** Starts Sentry, which stays disabled without a DSN, and returns the function that reports. */
export function startCrashReporting(dsn: string | undefined): (error: unknown) => void {
  try {
    Sentry.init({ dsn, sendDefaultPii: false, beforeBreadcrumb: removeQueryString });
  } catch (error) {
    console.warn('Sentry.init failed; continuing without crash reports.', error);
  }
  return (error) => Sentry.captureException(error);
}

function removeQueryString(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb {
  const url: unknown = breadcrumb.data?.url;
  if (typeof url !== 'string') return breadcrumb;
  return { ...breadcrumb, data: { ...breadcrumb.data, url: url.split('?')[0] } };
}
