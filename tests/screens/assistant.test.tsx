import { fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/api-client';
import { MAX_MESSAGE_LENGTH, MAX_STORED_MESSAGE_COUNT } from '@/lib/assistant/chat-state';

import { buildRefusal } from '../fakes/fake-api-server';
import { resumeApp } from '../support/account-screens';
import { perform, press, renderApp } from '../support/render-app';

const QUESTION = 'Is there a cloakroom?';
const REPLY = 'The cloakroom is on Floor 1.';
const COMPOSER_LABEL = 'Ask a question';

async function renderAssistant(screenLinks?: unknown[]) {
  const app = await renderApp('/assistant');
  app.server.addHandler(({ route }) =>
    route === 'POST /assistant' ? { status: 200, body: { reply: REPLY, screenLinks } } : undefined,
  );
  return app;
}

async function typeDraft(text: string) {
  await fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), text);
}

async function sendQuestion() {
  await typeDraft(QUESTION);
  await press('Send');
}

test('acceptance check 12: in airplane mode, sending a message shows "Assistant needs a connection"', async () => {
  const { device } = await renderAssistant();
  await perform(() => device.setOnline(false));

  await sendQuestion();

  expect(screen.getByText('Assistant needs a connection')).toBeVisible();
  expect(screen.getByText(QUESTION)).toBeVisible();
});

test('a question that was asked offline is answered on reconnection', async () => {
  const { device } = await renderAssistant();
  await perform(() => device.setOnline(false));
  await sendQuestion();

  await perform(() => device.setOnline(true));

  expect(screen.getByText(REPLY)).toBeVisible();
});

test('a question gets its reply', async () => {
  const { server } = await renderAssistant();

  await sendQuestion();

  expect(server.requests.at(-1)?.body).toEqual({ message: QUESTION });
  expect(screen.getByText(REPLY)).toBeVisible();
});

test('a suggested question is sent without replacing the draft', async () => {
  const { server } = await renderAssistant();
  await typeDraft('Is there');

  await press('Where can I eat?');

  expect(server.requests.at(-1)?.body).toEqual({ message: 'Where can I eat?' });
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Is there');
});

test('the typing indicator shows until the reply arrives', async () => {
  const { server } = await renderAssistant();
  server.delayMs = 3000;

  await sendQuestion();
  expect(screen.getByLabelText('Assistant is typing')).toBeVisible();

  await perform(() => {}, 3000);
  expect(screen.queryByLabelText('Assistant is typing')).toBeNull();
});

test('after a timeout, the retry line sends the same question again', async () => {
  const { server } = await renderAssistant();
  server.delayMs = REQUEST_TIMEOUT_MS;
  await sendQuestion();
  await perform(() => {}, REQUEST_TIMEOUT_MS);

  server.delayMs = 0;
  await press('Try again');

  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  expect(screen.getByText(REPLY)).toBeVisible();
});

test.each([
  [buildRefusal(502, 'knowledge_service_unavailable'), 'No reply came through.'],
  [buildRefusal(429, 'rate_limited', 30), 'The assistant is busy. Give it a minute.'],
])('the refusal %j shows the retry line "%s"', async (refusal, expectedLine) => {
  const { server } = await renderAssistant();
  server.replyOnce('POST /assistant', refusal);

  await sendQuestion();

  expect(screen.getByText(expectedLine)).toBeVisible();
});

test('a message above the length limit is kept and cannot be sent', async () => {
  await renderAssistant();

  await typeDraft('a'.repeat(MAX_MESSAGE_LENGTH + 1));

  expect(screen.getByText('Please shorten this to 500 characters. It has 501.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a link card opens its screen', async () => {
  const app = await renderAssistant([{ screen: 'tour', id: 'detectives' }]);
  await sendQuestion();

  await press(/^Harbour Detectives, Kids tour/);

  expect(app.getPathname()).toBe('/tour/detectives');
});

test('the card of an event disappears when the event ends', async () => {
  const { device } = await renderAssistant([{ screen: 'event', id: 'ink-class' }]);
  await sendQuestion();
  const card = { name: 'Ink painting for beginners, Mon 11 Jan · 14:00' };
  expect(screen.getByRole('button', card)).toBeVisible();

  jest.setSystemTime(new Date('2027-01-11T15:31:00Z'));
  await resumeApp(device);

  expect(screen.queryByRole('button', card)).toBeNull();
});

test.each([
  ['an ended exhibition', { screen: 'exhibition', id: 'salt' }],
  ['an app-only work', { screen: 'artwork', id: 'cat' }],
  ['an absent record', { screen: 'event', id: 'absent' }],
  ['an unknown screen', { screen: 'checkout' }],
])('a link to %s gets no card', async (_description, link) => {
  await renderAssistant([link]);

  await sendQuestion();

  expect(screen.getByText(REPLY)).toBeVisible();
  expect(screen.queryByRole('button', { name: /, / })).toBeNull();
});

test('the history and the draft survive a restart', async () => {
  const app = await renderAssistant();
  await sendQuestion();
  await typeDraft('And lockers');

  await app.restart('/assistant');

  expect(screen.getByText(REPLY)).toBeVisible();
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('And lockers');
});

test('a question without a reply can be retried after a restart', async () => {
  const app = await renderAssistant();
  app.server.replyOnce('POST /assistant', { status: 500 });
  await sendQuestion();
  await app.restart('/assistant');

  await press('Try again');

  expect(screen.getByText(REPLY)).toBeVisible();
});

test('the history keeps only the latest messages', async () => {
  const { services } = await renderAssistant();
  const storedMessages = Array.from({ length: MAX_STORED_MESSAGE_COUNT }, (_, index) => ({
    id: `message-${index}`,
    role: 'assistant' as const,
    text: `Reply ${index}`,
    createdAt: new Date().toISOString(),
  }));
  await perform(() => services.chatHistoryStore.setState({ messages: storedMessages }));

  await sendQuestion();

  expect(screen.queryByText('Reply 1')).toBeNull();
  expect(screen.getByText('Reply 2')).toBeVisible();
});

test('clearing the conversation also discards a reply that is on its way', async () => {
  const { server } = await renderAssistant();
  server.delayMs = 5000;
  await sendQuestion();

  await press('Clear conversation');
  await press('Clear');
  await perform(() => {}, 5000);

  expect(screen.getByText('How can I help?')).toBeVisible();
});
