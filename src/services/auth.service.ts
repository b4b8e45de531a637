import type { AxiosInstance } from 'axios';

import type { SignInResult } from '@/types/account';
import type { components } from '@/types/api.generated';

import { authorize } from './authorization';

type Schemas = components['schemas'];

export async function requestCode(client: AxiosInstance, body: Schemas['CodeRequest']) {
  return (await client.post<Schemas['CodeRequestResult']>('/auth/code/request', body)).data;
}

export async function verifyCode(client: AxiosInstance, body: Schemas['CodeVerification']) {
  return (await client.post<SignInResult>('/auth/code/verify', body)).data;
}

export async function verifyPassword(client: AxiosInstance, body: Schemas['PasswordCredentials']) {
  return (await client.post<SignInResult>('/auth/password', body)).data;
}

export async function revokeToken(client: AxiosInstance, token: string): Promise<void> {
  await client.post('/auth/sign-out', undefined, authorize(token));
}
