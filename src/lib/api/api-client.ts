import { type AxiosInstance, type AxiosResponse, create, HttpStatusCode } from 'axios';

import type { Device } from '@/device/device';

import { toApiError, UnreachableApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A failed call rejects with a RefusedRequestError or an UnreachableApiError. */
export function createApiClient(device: Pick<Device, 'apiUrl' | 'httpAdapter'>): AxiosInstance {
  const client = create({
    baseURL: device.apiUrl,
    adapter: device.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.response.use(rejectForeignReply, (error) =>
    Promise.reject(toApiError(error)),
  );
  return client;
}

// A captive portal answers any request with 200 and its own page.
function rejectForeignReply(response: AxiosResponse): AxiosResponse {
  if (response.status === HttpStatusCode.Ok && typeof response.data !== 'object') {
    throw new UnreachableApiError(`The reply to ${response.config.url} is not JSON.`);
  }
  return response;
}
