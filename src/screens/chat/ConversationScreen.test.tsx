import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPhoto } from '../../../dev/fakes/FakeMediaService';
import {
  createMessage,
  createProposal,
  FakeChatApi,
  YOAV,
} from '../../../dev/testing/chatFixtures';
import { replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises, ME } from '../../../dev/testing/startRuntime';
import { useSocketConnection } from '../../api/socket/useSocketConnection';
import ConversationScreen from './ConversationScreen';
import DirectChatScreen from './DirectChatScreen';

function ConnectedConversation(props) {
  useSocketConnection();
  return <ConversationScreen {...props} />;
}

function renderConversation(api = new FakeChatApi()) {
  return renderScreen(ConnectedConversation, { api, params: { conversationId: 'chat' } });
}

function runAndFlush(action) {
  return act(async () => {
    action();
    await flushPromises();
  });
}

async function sendText(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await press('Send');
}

async function receiveMessage({ socketServer }) {
  await runAndFlush(() => socketServer.emit({ name: 'message:new', payload: createMessage(1) }));
}

async function sendTextOffline(text) {
  const app = await renderConversation();
  await runAndFlush(() => app.setOnline(false));
  await sendText(text);
  return app;
}

async function openMessageMenu(text) {
  const bubble = await screen.findByText(text);
  await runAndFlush(() => fireEvent(bubble, 'longPress'));
}

it('shows a live message with its sender', async () => {
  const app = await renderConversation();
  await screen.findByText('No messages yet');

  await receiveMessage(app);

  expect(screen.getByText('Text 1')).toBeTruthy();
  expect(screen.getByText('Yoav')).toBeTruthy();
});

it('marks a live message as read', async () => {
  const app = await renderConversation();

  await receiveMessage(app);

  const [request] = app.api.getRequests('PUT /conversations/chat/read-marker');
  expect(request.body).toEqual({ sequence: 1 });
});

it('shows a message written offline as pending', async () => {
  await sendTextOffline('See you at seven');

  expect(screen.getByText('Will be sent when the signal returns')).toBeTruthy();
});

it('shows a pending message once, as sent, after reconnecting', async () => {
  const { setOnline } = await sendTextOffline('See you at seven');

  await runAndFlush(() => setOnline(true));

  expect(await screen.findByLabelText('Sent at 08:12')).toBeTruthy();
  expect(screen.getAllByText('See you at seven')).toHaveLength(1);
});

it('does not restore a photo that was removed while another was being prepared', async () => {
  const { device } = await renderConversation();
  device.media.queueGalleryPick(createPhoto());
  await press('Attach');
  await press('Gallery');
  let finishPick;
  jest
    .spyOn(device.media, 'pickFromGallery')
    .mockReturnValue(new Promise((resolve) => (finishPick = resolve)));
  await press('Attach');
  await press('Gallery');

  await press(/^Remove/);
  await runAndFlush(() => finishPick([createPhoto()]));

  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
});

it('offers to retry a failed synchronisation above the held messages', async () => {
  const { api, socketServer } = await renderConversation(new FakeChatApi().addMessages(1));
  api.isReachable = false;
  await runAndFlush(() => socketServer.accept());
  api.addMessage();
  api.isReachable = true;

  await press('Not up to date. Try again');

  expect(await screen.findByText('Text 2')).toBeTruthy();
});

it('retries a refused message', async () => {
  const { api } = await renderConversation();
  api.refusalCode = 'invalid_input';
  await sendText('Hello');
  await screen.findByText('Not sent');

  api.refusalCode = null;
  await press('Try again');

  expect(await screen.findByLabelText('Sent at 08:12')).toBeTruthy();
});

it('keeps a text of 2,001 characters unsent and says why', async () => {
  const { api } = await renderConversation();

  await sendText('a'.repeat(2001));

  expect(screen.getByText('At most 2000 characters')).toBeTruthy();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(2001);
  expect(api.messages).toEqual([]);
});

it('restores the draft when the conversation is opened again', async () => {
  const app = await renderConversation();
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');
  screen.unmount();

  await renderScreen(ConversationScreen, { app, params: { conversationId: 'chat' } });

  expect(screen.getByLabelText('Message').props.value).toBe('Half a thought');
});

it('copies the text of a message', async () => {
  const { device } = await renderConversation(new FakeChatApi().addMessages(1));
  const copyText = jest.spyOn(device.share, 'copyText');

  await openMessageMenu('Text 1');
  await press('Copy');

  expect(copyText).toHaveBeenCalledWith('Text 1');
});

it("offers no deletion of another rider's message", async () => {
  await renderConversation(new FakeChatApi().addMessages(1));

  await openMessageMenu('Text 1');

  expect(screen.getByText('Copy')).toBeTruthy();
  expect(screen.queryByText('Delete')).toBeNull();
});

it('deletes an own message after a confirmation', async () => {
  const api = new FakeChatApi();
  const message = api.addMessage({ sender: ME });
  api.on('DELETE /messages/message-1', { ...message, text: '', deletedAt: message.sentAt });
  await renderConversation(api);

  await openMessageMenu('Text 1');
  await press('Delete');
  await press('Delete');

  expect(await screen.findByText('This message was deleted')).toBeTruthy();
  expect(api.getRequests('DELETE /messages/message-1')).toHaveLength(1);
});

it('closes the conversation when the member is removed', async () => {
  const { api, socketServer } = await renderConversation(new FakeChatApi().addMessages(1));
  await screen.findByText('Text 1');
  api.on('GET /conversations/chat', replyWithError(404, 'not_found'));

  const payload = { groupId: 'group', conversationId: 'chat' };
  await runAndFlush(() => socketServer.emit({ name: 'member:removed', payload }));

  expect(await screen.findByText('No longer available')).toBeTruthy();
  expect(screen.queryByText('Text 1')).toBeNull();
});

it('counts an answer to a proposal that is given offline', async () => {
  const api = new FakeChatApi().on('GET /proposals/proposal', createProposal());
  api.addMessage({ text: '', proposalId: 'proposal' });
  const { setOnline } = await renderConversation(api);
  await screen.findByText('4 going');
  await runAndFlush(() => setOnline(false));

  await runAndFlush(() => fireEvent.press(screen.getByRole('radio', { name: 'I’m in' })));

  expect(screen.getByText('5 going')).toBeTruthy();
});

it('closes the socket in the background', async () => {
  const { device, socketServer } = await renderConversation();
  expect(socketServer.hasClient).toBe(true);

  await runAndFlush(() => device.system.setForeground(false));

  expect(socketServer.hasClient).toBe(false);
});

it('attaches the ad to the first direct message only', async () => {
  const api = new FakeChatApi();
  api.on('PUT /direct-conversations/user-yoav', { id: 'chat', group: null, peer: YOAV });
  await renderScreen(DirectChatScreen, { api, params: { userId: YOAV.id, adId: 'ad' } });

  await sendText('Is it still for sale?');
  await sendText('I can come tomorrow');

  const requests = api.getRequests('POST /conversations/chat/messages');
  expect(requests.map(({ body }) => body.adId)).toEqual(['ad', null]);
});
