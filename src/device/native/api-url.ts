import Constants from 'expo-constants';

/** Returns the configured address, or else the API on the computer that serves the bundle. */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl;
  if (!hostUri) throw new Error('API_URL was not set when this app was built.');
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra?.developmentApiPort}`;
}
