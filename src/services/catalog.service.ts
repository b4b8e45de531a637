import { type AxiosInstance, HttpStatusCode } from 'axios';

// A large catalogue takes longer than other calls on weak Wi-Fi.
const SYNC_TIMEOUT_MS = 90_000;

/** Returns the unvalidated body of /sync, or null if `knownRevision` is still current. */
export async function fetchCatalog(
  client: AxiosInstance,
  knownRevision: string | null,
): Promise<unknown> {
  const response = await client.get<unknown>('/sync', {
    timeout: SYNC_TIMEOUT_MS,
    params: { since: knownRevision ?? undefined },
    headers: knownRevision ? { 'If-None-Match': `W/"${knownRevision}"` } : {},
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  return response.status === HttpStatusCode.NotModified ? null : response.data;
}
