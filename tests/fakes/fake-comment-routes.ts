import type { ArtworkComment } from '@/types/account';

import { canOpenArtwork } from './fake-account-routes';
import type { FakeAccount } from './fake-accounts';
import type { FakeApiServer, FakeRequest } from './fake-api-server';
import { buildRefusal, buildReply, type FakeReply, NO_CONTENT, type Schemas } from './fake-replies';

export const FILTERED_WORD = 'casino';
const PAGE_SIZE = 20;
const MAX_COMMENT_LENGTH = 500;
const COMMENT_INTERVAL_MS = 30_000;

export type FakeReport = { userId: string; commentId: string } & Schemas['NewCommentReport'];

export function handleCommentRoute(
  server: FakeApiServer,
  request: FakeRequest,
): FakeReply | undefined {
  // "POST /comments/7/report" gives the id "7" and the template "POST /comments/:id/report".
  const [prefix, resource = '', id = '', ...suffix] = request.route.split('/');
  if (!['artworks', 'comments', 'blocks'].includes(resource)) return undefined;
  const template = [prefix, resource, ...(id ? [':id'] : []), ...suffix].join('/');

  const account = server.accounts.findByRequest(request);
  if (!account && request.getHeader('Authorization')) return buildRefusal(401, 'unauthenticated');
  if (
    resource === 'artworks' &&
    !canOpenArtwork(server, id, account, request.getHeader('X-Artwork-Code'))
  ) {
    return buildRefusal(404, 'artwork_not_found');
  }
  if (template === 'GET /artworks/:id/comments') return listComments(server, account, id, request);
  if (!account) return buildRefusal(401, 'unauthenticated');

  const userId = account.profile.id;
  switch (template) {
    case 'POST /artworks/:id/comments':
      return addComment(server, account, id, request.body as Schemas['NewComment']);
    case 'DELETE /comments/:id': {
      const comment = server.comments.find((item) => item.id === id && item.userId === userId);
      if (!comment) return buildRefusal(404, 'comment_not_found');
      comment.status = 'deleted';
      return NO_CONTENT;
    }
    case 'POST /comments/:id/report':
      server.reports.push({
        userId,
        commentId: id,
        ...(request.body as Schemas['NewCommentReport']),
      });
      return NO_CONTENT;
    case 'GET /blocks':
      return buildReply<'BlockList'>({
        blocks: [...server.accounts.accountsById.values()]
          .filter(({ profile }) => account.blockedUserIds.has(profile.id))
          .map(({ profile }) => ({ userId: profile.id, displayName: profile.displayName })),
      });
    case 'PUT /blocks/:id':
      account.blockedUserIds.add(id);
      return NO_CONTENT;
    case 'DELETE /blocks/:id':
      account.blockedUserIds.delete(id);
      return NO_CONTENT;
    default:
      return undefined;
  }
}

function listComments(
  { comments, reports }: FakeApiServer,
  reader: FakeAccount | undefined,
  artworkId: string,
  { query }: FakeRequest,
): FakeReply {
  const readerId = reader?.profile.id;
  const isShown = ({ id, userId, status }: ArtworkComment) =>
    (status === 'visible' || (status === 'hidden' && userId === readerId)) &&
    !reader?.blockedUserIds.has(userId ?? '') &&
    !reports.some((report) => report.userId === readerId && report.commentId === id);
  const shown = comments
    .filter((comment) => comment.artworkId === artworkId && isShown(comment))
    .reverse();
  const start = Number(query.cursor ?? 0);
  const end = start + PAGE_SIZE;
  return buildReply<'CommentPage'>({
    comments: shown.slice(start, end),
    nextCursor: end < shown.length ? String(end) : null,
  });
}

function addComment(
  { comments }: FakeApiServer,
  { profile }: FakeAccount,
  artworkId: string,
  { id, body: rawBody }: Schemas['NewComment'],
): FakeReply {
  const ownComments = comments.filter(
    (item) => item.userId === profile.id && item.artworkId === artworkId,
  );
  const repeatedComment = ownComments.find((item) => item.id === id);
  if (repeatedComment) return buildReply<'ArtworkComment'>(repeatedComment, 201);

  const body = rawBody.trim();
  if (!body || [...body].length > MAX_COMMENT_LENGTH) return buildRefusal(422, 'comment_length');
  if (body.includes(FILTERED_WORD)) return buildRefusal(400, 'comment_filtered');
  const previousComment = ownComments.at(-1);
  const waitMs = previousComment
    ? Date.parse(previousComment.createdAt) + COMMENT_INTERVAL_MS - Date.now()
    : 0;
  if (waitMs > 0) return buildRefusal(429, 'comment_too_soon', Math.ceil(waitMs / 1000));

  const comment: ArtworkComment = {
    id,
    artworkId,
    userId: profile.id,
    displayName: profile.displayName,
    body,
    createdAt: new Date().toISOString(),
    status: 'visible',
  };
  comments.push(comment);
  return buildReply<'ArtworkComment'>(comment, 201);
}
