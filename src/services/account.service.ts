import type { AxiosInstance } from 'axios';

import type { Profile } from '@/types/account';
import type { components } from '@/types/api.generated';

import { authorize } from './authorization';

type Schemas = components['schemas'];

export async function fetchProfile(client: AxiosInstance, token: string) {
  return (await client.get<Profile>('/me', authorize(token))).data;
}

export async function updateProfile(
  client: AxiosInstance,
  token: string,
  body: Schemas['ProfileUpdate'],
) {
  return (await client.patch<Profile>('/me', body, authorize(token))).data;
}

export async function setPassword(
  client: AxiosInstance,
  token: string,
  body: Schemas['PasswordUpdate'],
): Promise<void> {
  await client.put('/me/password', body, authorize(token));
}

export async function deleteAccount(
  client: AxiosInstance,
  token: string,
  params: { deleteComments: boolean },
): Promise<void> {
  await client.delete('/me', { ...authorize(token), params });
}

export async function fetchFavourites(client: AxiosInstance, token: string) {
  return (await client.get<Schemas['FavouriteList']>('/favourites', authorize(token))).data;
}

export async function changeFavourites(
  client: AxiosInstance,
  token: string,
  body: Schemas['FavouriteChanges'],
) {
  return (await client.put<Schemas['FavouriteList']>('/favourites', body, authorize(token))).data;
}

export async function mergeUnlocks(
  client: AxiosInstance,
  token: string,
  body: Schemas['UnlockProofs'],
) {
  return (await client.put<Schemas['UnlockList']>('/unlocks', body, authorize(token))).data;
}

export async function mergeSearchHistory(
  client: AxiosInstance,
  token: string,
  body: Schemas['SearchHistory'],
) {
  return (await client.put<Schemas['SearchEntryList']>('/search-history', body, authorize(token)))
    .data;
}
