import type { AxiosInstance } from 'axios';

import type { ArtworkComment, CommentPage } from '@/types/account';
import type { components } from '@/types/api.generated';

import { authorize } from './authorization';

type Schemas = components['schemas'];

type PageRequest = {
  artworkId: string;
  /** The scanned code, which proves access to an exclusive work. */
  artworkCode: string | null;
  cursor: string | null;
};

/** `token` is null for a guest. */
export async function fetchCommentPage(
  client: AxiosInstance,
  token: string | null,
  { artworkId, artworkCode, cursor }: PageRequest,
) {
  const response = await client.get<CommentPage>(getCommentsPath(artworkId), {
    params: { cursor: cursor ?? undefined },
    headers: {
      ...(token && authorize(token).headers),
      ...(artworkCode && { 'X-Artwork-Code': artworkCode }),
    },
  });
  return response.data;
}

export async function postComment(
  client: AxiosInstance,
  token: string,
  artworkId: string,
  body: Schemas['NewComment'],
) {
  return (await client.post<ArtworkComment>(getCommentsPath(artworkId), body, authorize(token)))
    .data;
}

export async function deleteComment(client: AxiosInstance, token: string, commentId: string) {
  await client.delete(`/comments/${commentId}`, authorize(token));
}

export async function reportComment(
  client: AxiosInstance,
  token: string,
  commentId: string,
  body: Schemas['NewCommentReport'],
) {
  await client.post(`/comments/${commentId}/report`, body, authorize(token));
}

export async function fetchBlockedUsers(client: AxiosInstance, token: string) {
  return (await client.get<Schemas['BlockList']>('/blocks', authorize(token))).data.blocks;
}

export async function blockUser(client: AxiosInstance, token: string, userId: string) {
  await client.put(`/blocks/${userId}`, undefined, authorize(token));
}

export async function unblockUser(client: AxiosInstance, token: string, userId: string) {
  await client.delete(`/blocks/${userId}`, authorize(token));
}

function getCommentsPath(artworkId: string): string {
  return `/artworks/${encodeURIComponent(artworkId)}/comments`;
}
