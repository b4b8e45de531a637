import { expect, type Locator, type Route } from '@playwright/test';

import type { BlockedUser, CommentPage } from '@/types/account';

import { API_URL } from '../support/addresses';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';
import { keepScrolledToTop } from '../support/scrolling';
import { fillField, openSignedIn } from '../support/visitor-account';

const ARTWORK_PATH = '/artwork/red-sails-at-evening';
const LONG_NAME = 'Wilhelmina Featherstonehaugh-Cholmondely';
const COMMENT_BODY = 'I only noticed the second boat after listening.';

// Scenes share the test logins, so they replace replies and never post a comment.
async function interceptComments(
  phone: Phone,
  method: 'GET' | 'POST',
  handleRoute: (route: Route) => unknown,
) {
  await phone.page.route(`${API_URL}/artworks/*/comments*`, (route) =>
    route.request().method() === method ? handleRoute(route) : route.fallback(),
  );
}

async function scrollToComments(phone: Phone, expectedContent: Locator) {
  await expect(expectedContent).toBeVisible();
  await keepScrolledToTop(phone.findControl('Comments', 'heading'));
}

async function postComment(phone: Phone, body: string) {
  await fillField(phone, 'Your comment', body);
  await phone.press('Post comment');
}

async function openBlockedVisitors(phone: Phone, blocks: BlockedUser[]) {
  await phone.page.route(`${API_URL}/blocks`, (route) => route.fulfill({ json: { blocks } }));
  await openSignedIn(phone, 'visitor', '/blocked-visitors');
}

defineScene('comments-guest', async (phone) => {
  await phone.openApp(ARTWORK_PATH);
  await scrollToComments(phone, phone.findText('Tom Hallam'));
});

defineScene('comments-loading', async (phone) => {
  await interceptComments(phone, 'GET', () => {});
  await phone.openApp(ARTWORK_PATH);
  await scrollToComments(phone, phone.findControl(/Sign in to comment$/));
});

defineScene('comments-empty', async (phone) => {
  await interceptComments(phone, 'GET', (route) =>
    route.fulfill({ json: { comments: [], nextCursor: null } }),
  );
  await phone.openApp(ARTWORK_PATH);
  await scrollToComments(phone, phone.findText(/^No comments yet/));
});

defineScene('comments-error', async (phone) => {
  await interceptComments(phone, 'GET', (route) => route.abort());
  await phone.openApp(ARTWORK_PATH);
  await scrollToComments(phone, phone.findControl('Try again'));
});

defineScene('comments-offline-pending', async (phone) => {
  await openSignedIn(phone, 'visitor', ARTWORK_PATH);
  await phone.simulate({ isOffline: true });
  await phone.page.reload();
  await postComment(phone, COMMENT_BODY);
  await scrollToComments(phone, phone.findText('Pending'));
});

defineScene('comments-waiting', async (phone) => {
  await interceptComments(phone, 'POST', (route) =>
    route.fulfill({ status: 429, json: { code: 'comment_too_soon', retryAfterSec: 30 } }),
  );
  await openSignedIn(phone, 'member', ARTWORK_PATH);
  await postComment(phone, COMMENT_BODY);
  await scrollToComments(phone, phone.findText(/^One comment every 30 seconds/));
});

defineScene('comments-refused', async (phone) => {
  await openSignedIn(phone, 'visitor', ARTWORK_PATH);
  // The sample museum filters "casino".
  await postComment(phone, 'The harbour lights look like a casino.');
  await scrollToComments(phone, phone.findControl('Edit'));
  await expect(phone.findText('Your comment wasn’t posted')).toBeHidden();
});

defineScene('comments-too-long', async (phone) => {
  await openSignedIn(phone, 'visitor', ARTWORK_PATH);
  await postComment(phone, `${COMMENT_BODY} `.repeat(11));
  await scrollToComments(phone, phone.findText('Comments must be 1 to 500 characters.'));
});

defineScene('comments-hidden-and-long-name', async (phone) => {
  await interceptComments(phone, 'GET', async (route) => {
    const { comments }: CommentPage = await (await route.fetch()).json();
    // The member wrote the oldest sample comment.
    const ownComment = { ...comments.at(-1), status: 'hidden' };
    const otherComment = { ...comments[0], displayName: LONG_NAME };
    await route.fulfill({ json: { comments: [otherComment, ownComment], nextCursor: 'next' } });
  });
  await openSignedIn(phone, 'member', ARTWORK_PATH);
  await scrollToComments(phone, phone.findText(/^Hidden by the museum/));
});

defineScene('comments-report-or-block', async (phone) => {
  await openSignedIn(phone, 'visitor', ARTWORK_PATH);
  await phone.press('Report or block Tom Hallam');
});

defineScene('blocked-visitors', async (phone) => {
  await openBlockedVisitors(phone, [
    { userId: 'first', displayName: 'Bargain Prints' },
    { userId: 'second', displayName: LONG_NAME },
  ]);
  await expect(phone.findText('Bargain Prints')).toBeVisible();
});

defineScene('blocked-visitors-empty', async (phone) => {
  await openBlockedVisitors(phone, []);
  await expect(phone.findText('You haven’t blocked anyone')).toBeVisible();
});

defineScene('blocked-visitors-error', async (phone) => {
  await phone.page.route(`${API_URL}/blocks`, (route) => route.abort());
  await openSignedIn(phone, 'visitor', '/blocked-visitors');
  await expect(phone.findControl('Try again')).toBeVisible();
});
