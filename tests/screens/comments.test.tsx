import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRefusal } from '../fakes/fake-api-server';
import { FILTERED_WORD } from '../fakes/fake-comment-routes';
import { buildComment, member, visitor } from '../fixtures/accounts';
import { EXCLUSIVE_CODE, NOW } from '../fixtures/catalog';
import {
  ARTWORK_URL,
  fillField,
  postComment,
  renderAsGuest,
  renderSignedIn,
  signInWithPassword,
} from '../support/account-screens';
import { createServerWithAccounts, listCommentBodies } from '../support/accounts';
import { perform, press } from '../support/render-app';

const POST_ROUTE = 'POST /artworks/red-sails/comments';
const LENGTH_MESSAGE = 'Comments must be 1 to 500 characters.';
const EARLIER_BODY = 'An earlier comment';

function createServerWithComments(comments = [buildComment(member, EARLIER_BODY)]) {
  const server = createServerWithAccounts();
  server.comments.push(...comments);
  return server;
}

function renderWithComments(comments?: Parameters<typeof createServerWithComments>[0]) {
  return renderSignedIn(ARTWORK_URL, visitor, createServerWithComments(comments));
}

describe('posting', () => {
  test('acceptance check 8: signed in, a 501-character comment is blocked with a length message, and a 20-character comment appears at the top of the list', async () => {
    const { server } = await renderWithComments();

    await postComment('a'.repeat(501));
    expect(screen.getByText(LENGTH_MESSAGE)).toBeVisible();
    expect(server.requests.map(({ route }) => route)).not.toContain(POST_ROUTE);
    await postComment('Twenty characters ok');

    const list = within(screen.getByLabelText('Comments'));
    const bodies = list.getAllByText(/^(Twenty characters ok|An earlier comment)$/);
    expect(bodies[0]).toHaveTextContent('Twenty characters ok');
    expect(bodies).toHaveLength(2);
    expect(screen.queryByText('Pending')).toBeNull();
  });

  test('500 emoji between spaces count as 500 characters', async () => {
    const { server } = await renderSignedIn(ARTWORK_URL);

    await postComment(` ${'🏮'.repeat(500)}\n`);

    expect(listCommentBodies(server)).toEqual(['🏮'.repeat(500)]);
  });

  test('a guest’s tap on the comment box goes to Sign In and returns to the box', async () => {
    const app = await renderAsGuest(ARTWORK_URL);

    await press(/Sign in to comment$/);
    await signInWithPassword();

    expect(app.getPathname()).toBe(ARTWORK_URL);
    expect(screen.getByLabelText('Your comment')).toBeVisible();
  });

  test('a draft is kept when the visitor leaves the artwork', async () => {
    await renderSignedIn(ARTWORK_URL);
    await fillField('Your comment', 'Half a thought');

    await press('Back');
    await perform(() => router.push(ARTWORK_URL));

    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Half a thought');
  });

  test('a visitor deletes their own comment', async () => {
    const { server } = await renderWithComments([buildComment(visitor, 'Mine')]);

    await press('Delete your comment');
    await press('Delete');

    expect(screen.queryByText('Mine')).toBeNull();
    expect(listCommentBodies(server)).toEqual([]);
  });
});

describe('the offline queue', () => {
  test('a comment made offline is Pending until it is sent', async () => {
    const { device, server } = await renderSignedIn(ARTWORK_URL);
    await perform(() => device.setOnline(false));
    await postComment('From the basement');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await perform(() => device.setOnline(true));

    expect(screen.queryByText('Pending')).toBeNull();
    expect(screen.getByText('From the basement')).toBeVisible();
    expect(listCommentBodies(server)).toEqual(['From the basement']);
  });

  test('a 401 opens Sign In, and the comment is sent after signing in again', async () => {
    const app = await renderSignedIn(ARTWORK_URL);
    app.server.accounts.revokeAllTokens();

    await postComment('Still here');
    expect(app.getPathname()).toBe('/sign-in');
    await signInWithPassword();

    expect(listCommentBodies(app.server)).toEqual(['Still here']);
  });

  test('a 422 shows the length message and keeps the text', async () => {
    const { server } = await renderSignedIn(ARTWORK_URL);
    server.replyOnce(POST_ROUTE, buildRefusal(422, 'comment_length'));

    await postComment('Refused by the server');

    expect(screen.getByText(LENGTH_MESSAGE)).toBeVisible();
    expect(screen.getByText('Refused by the server')).toBeVisible();
  });

  test('Edit moves a refused comment back into the box', async () => {
    await renderSignedIn(ARTWORK_URL);
    await postComment(`Like a ${FILTERED_WORD}`);

    await press('Edit');

    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(`Like a ${FILTERED_WORD}`);
    expect(screen.queryByText('Not posted')).toBeNull();
  });

  test('a 429 shows the wait, and the comment is sent after it', async () => {
    const { server } = await renderSignedIn(ARTWORK_URL);
    server.replyOnce(POST_ROUTE, buildRefusal(429, 'comment_too_soon', 30));
    await postComment('Too soon');
    await perform(() => {}, 10_000);
    expect(screen.getByText(/^One comment every 30 seconds.* in 20 s\.$/)).toBeVisible();

    await perform(() => {}, 20_000);

    expect(listCommentBodies(server)).toEqual(['Too soon']);
  });
});

describe('reading', () => {
  test('comments come in pages, newest first', async () => {
    await renderWithComments(
      Array.from({ length: 21 }, (_, index) => buildComment(member, `Comment ${index + 1}`)),
    );
    expect(screen.getAllByText(/^Comment \d+$/)[0]).toHaveTextContent('Comment 21');
    expect(screen.queryByText('Comment 1')).toBeNull();

    await press('Show more comments');

    expect(screen.getAllByText(/^Comment \d+$/)).toHaveLength(21);
  });

  test('the author of a hidden comment is told that it is hidden', async () => {
    await renderWithComments([buildComment(visitor, 'Mine', { status: 'hidden' })]);

    expect(screen.getByText(/^Hidden by the museum/)).toBeVisible();
  });

  test('a list that failed to load can be retried', async () => {
    const { server } = await renderAsGuest('/', createServerWithComments());
    server.network = 'captivePortal';
    await perform(() => router.push(ARTWORK_URL));
    await perform(() => {}, 2000);
    server.network = 'online';

    await press('Try again');

    expect(screen.getByText(EARLIER_BODY)).toBeVisible();
  });

  test('a guest reads the comments on a work that they unlocked', async () => {
    const comments = [buildComment(member, 'Found him', { artworkId: 'cat' })];
    const { services } = await renderAsGuest('/', createServerWithComments(comments));
    const unlocks = [{ artworkId: 'cat', unlockedAt: NOW.toISOString(), code: EXCLUSIVE_CODE }];
    await perform(() => services.unlocksStore.setState({ unlocks }));

    await perform(() => router.push('/artwork/cat'));

    expect(await screen.findByText('Found him')).toBeVisible();
  });
});

describe('moderation', () => {
  test('a reported comment reaches the museum and leaves the list', async () => {
    const { server } = await renderWithComments();

    await press('Report or block Amara Okafor');
    await press('Report as spam');

    expect(server.reports).toMatchObject([{ userId: visitor.id, reason: 'spam' }]);
    expect(screen.queryByText(EARLIER_BODY)).toBeNull();
  });

  test('a report that cannot be sent says so', async () => {
    const { device } = await renderWithComments();
    await perform(() => device.setOnline(false));

    await press('Report or block Amara Okafor');
    await press('Report as spam');

    expect(screen.getByText(/^We couldn’t reach the museum/)).toBeVisible();
  });

  test('a blocked author’s comments are hidden until they are unblocked', async () => {
    await renderWithComments();
    await press('Report or block Amara Okafor');
    await press('Block Amara Okafor');
    expect(screen.queryByText(EARLIER_BODY)).toBeNull();

    await perform(() => router.push('/settings'));
    await press('Blocked visitors');
    await press('Unblock Amara Okafor');
    await perform(() => router.dismiss(2));

    expect(screen.getByText(EARLIER_BODY)).toBeVisible();
  });
});
