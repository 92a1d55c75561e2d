import { createMessage, FakeChatApi, MESSAGES_PATH } from '../../dev/testing/chatFixtures';
import { Reply, replyWithError } from '../../dev/testing/FakeApi';
import { flushPromises, startRuntime } from '../../dev/testing/startRuntime';
import { createConnectionListener } from '../api/socket/connectionListener';
import { buildSendRequest } from '../screens/chat/chatOperations';
import { clearAccount } from '../stores/signOut';

const DELETION = { text: '', deletedAt: '2027-01-10T07:00:00Z' };

async function openConversation(messageCount) {
  const app = await startRuntime({ api: new FakeChatApi().addMessages(messageCount) });
  app.runtime.socket.start(createConnectionListener(app.runtime));
  app.runtime.messages.watch('chat');
  await flushPromises();
  return { ...app, feed: app.runtime.messages.getFeed('chat') };
}

async function reconnect({ socketServer }) {
  socketServer.accept();
  await flushPromises();
}

function getMessages({ runtime }) {
  return runtime.messages.getFeed('chat').getState().log?.messages;
}

function getSequences(app) {
  return getMessages(app)?.map(({ sequence }) => sequence);
}

function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

async function restartOffline(app) {
  await flushPromises();
  app.setOnline(false);
  const restarted = await app.restart();
  await restarted.runtime.messages.getFeed('chat').synchronize();
  return restarted;
}

it('opens a long conversation with one request for its newest page', async () => {
  const app = await openConversation(5000);

  expect(getSequences(app)).toEqual(listRange(4951, 5000));
  expect(app.api.getRequests(`GET ${MESSAGES_PATH}`)).toHaveLength(1);
});

it('pages back to the first message and then stops', async () => {
  const app = await openConversation(70);

  await app.feed.loadOlder();
  await app.feed.loadOlder();

  expect(getSequences(app)).toEqual(listRange(1, 70));
  expect(app.api.getRequests(`GET ${MESSAGES_PATH}`)).toHaveLength(2);
});

it('ends with exactly the 500 messages that it missed while disconnected', async () => {
  const app = await openConversation(0);
  app.api.addMessages(500);

  await reconnect(app);

  expect(getSequences(app)).toEqual(listRange(1, 500));
});

it('fills the gap behind a live message that arrived before the catch-up', async () => {
  const app = await openConversation(3);
  app.api.addMessages(250);
  app.socketServer.emit({ name: 'message:new', payload: app.api.addMessage() });

  await reconnect(app);

  expect(getSequences(app)).toEqual(listRange(1, 254));
});

it('restarts from the newest page when more than 1,000 messages behind', async () => {
  const app = await openConversation(3);
  app.api.addMessages(2000);

  await reconnect(app);

  expect(getSequences(app)).toEqual(listRange(1954, 2003));
});

it('learns of a deletion that happened while disconnected', async () => {
  const app = await openConversation(3);
  app.api.messages[0] = createMessage(1, DELETION);

  await reconnect(app);

  expect(getMessages(app).map(({ text }) => text)).toEqual(['', 'Text 2', 'Text 3']);
});

it('drops a message that the server no longer shows', async () => {
  const app = await openConversation(3);
  app.api.messages.splice(1, 1);

  await reconnect(app);

  expect(getSequences(app)).toEqual([1, 3]);
});

it('drops a hidden message on message:moderated, without reconnecting', async () => {
  const app = await openConversation(3);
  app.api.messages.splice(1, 1);

  app.socketServer.emit({ name: 'message:moderated', payload: { conversationId: 'chat' } });
  await flushPromises();

  expect(getSequences(app)).toEqual([1, 3]);
});

it('keeps a deletion when an older response still has the text', async () => {
  const app = await openConversation(1);
  app.socketServer.emit({ name: 'message:deleted', payload: createMessage(1, DELETION) });

  await reconnect(app);

  expect(getMessages(app)[0].text).toBe('');
});

it('orders live messages by sequence and ignores a repeat', async () => {
  const app = await openConversation(1);

  for (const sequence of [3, 2, 3]) {
    app.socketServer.emit({ name: 'message:new', payload: createMessage(sequence) });
  }
  await flushPromises();

  expect(getSequences(app)).toEqual([1, 2, 3]);
});

it('has the messages that arrived live after an offline restart', async () => {
  const app = await openConversation(2);
  app.socketServer.emit({ name: 'message:new', payload: createMessage(3) });

  expect(getSequences(await restartOffline(app))).toEqual([1, 2, 3]);
});

it('erases the stored messages on member:removed', async () => {
  const app = await openConversation(2);

  const payload = { groupId: 'group', conversationId: 'chat' };
  app.socketServer.emit({ name: 'member:removed', payload });

  expect(getSequences(await restartOffline(app))).toBeUndefined();
});

it('erases the messages when the conversation returns 404', async () => {
  const app = await openConversation(2);
  app.api.on(`GET ${MESSAGES_PATH}`, replyWithError(404, 'not_found'));

  await reconnect(app);

  expect(getSequences(app)).toBeUndefined();
});

it('keeps the messages when the server fails', async () => {
  const app = await openConversation(2);
  app.api.on(`GET ${MESSAGES_PATH}`, new Reply(503));

  await reconnect(app);

  expect(getSequences(app)).toEqual([1, 2]);
});

it('holds no message after signing out', async () => {
  const app = await openConversation(2);

  await app.runtime.store.dispatch(clearAccount());

  expect(getSequences(app)).toBeUndefined();
});

it('sends messages written offline once and in order, after a restart', async () => {
  const app = await openConversation(0);
  app.setOnline(false);
  for (const text of ['first', 'second', 'third']) {
    await app.runtime.outbox.enqueue(buildSendRequest('chat', { id: text, text }));
  }

  const restarted = await app.restart();
  restarted.setOnline(true);
  await flushPromises();

  const sentTexts = app.api.getRequests(`POST ${MESSAGES_PATH}`).map(({ body }) => body.text);
  expect(sentTexts).toEqual(['first', 'second', 'third']);
  expect(getMessages(restarted).map(({ text }) => text)).toEqual(['first', 'second', 'third']);
});
