import { screen } from '@testing-library/react-native';

import { CONVERSATION, createMessage, FakeChatApi, YOAV } from '../../../dev/testing/chatFixtures';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage } from '../../../dev/testing/startRuntime';
import Inbox from './Inbox';

function renderInbox(fields) {
  const item = {
    id: 'chat',
    group: null,
    peer: YOAV,
    lastMessage: createMessage(3),
    unreadCount: 3,
    ...fields,
  };
  return renderScreen(Inbox, {
    api: new FakeChatApi().on('GET /conversations', createPage([item])),
  });
}

it('lists a conversation with its last message and unread count', async () => {
  await renderInbox();

  expect(screen.getByText('Text 3')).toBeTruthy();
  expect(screen.getByLabelText('3 unread messages')).toBeTruthy();
});

it("names the sender of a group's last message", async () => {
  await renderInbox(CONVERSATION);

  expect(screen.getByText(/Yoav.*:/)).toBeTruthy();
});

it('opens the pressed conversation', async () => {
  const { navigations } = await renderInbox();

  await press(/Yoav/);

  expect(navigations).toEqual([{ name: 'Conversation', params: { conversationId: 'chat' } }]);
});
