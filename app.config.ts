import type { ConfigContext, ExpoConfig } from 'expo/config';

const DEFAULT_DEVELOPMENT_API_PORT = '8000';

/** Adds the settings that come from the environment to app.json. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { SENTRY_AUTH_TOKEN, SENTRY_DSN, PORT = DEFAULT_DEVELOPMENT_API_PORT } = process.env;
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      // A failed symbol upload fails the build, so it is attempted only with a token.
      ['@sentry/react-native/expo', { disableAutoUpload: !SENTRY_AUTH_TOKEN }],
    ],
    extra: {
      ...config.extra,
      apiUrl: readApiUrl(),
      developmentApiPort: PORT,
      sentryDsn: SENTRY_DSN,
    },
  };
}

function readApiUrl(): string | undefined {
  const { API_URL, EAS_BUILD_PROFILE = 'development', NODE_ENV } = process.env;
  const isRelease = NODE_ENV === 'production' || EAS_BUILD_PROFILE !== 'development';
  if (isRelease && !API_URL?.startsWith('https://')) {
    throw new Error(
      `A release build needs API_URL to be an https:// address, got "${API_URL ?? ''}".`,
    );
  }
  return API_URL?.replace(/\/+$/, '');
}
