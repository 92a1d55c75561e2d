import { createMessage } from '../../../dev/testing/chatFixtures';
import { ME } from '../../../dev/testing/startRuntime';
import { buildDeleteRequest, buildSendRequest } from './chatOperations';
import { buildTimeline } from './timeline';

function createOperation(request) {
  return { ...request, id: 'operation', createdAt: '2027-01-10T05:00:00Z', error: null };
}

function buildRows(sources) {
  return buildTimeline({ messages: [], sends: [], deletions: [], me: ME, ...sources });
}

it('starts a day at midnight in Israel', () => {
  const times = ['2027-01-09T21:59:00Z', '2027-01-09T22:01:00Z', '2027-01-10T00:01:00Z'];
  const messages = times.map((sentAt, index) => createMessage(index + 1, { sentAt }));

  const rows = buildRows({ messages });

  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, true, false]);
});

it('marks the first message after the sender changes', () => {
  const messages = [createMessage(1), createMessage(2), createMessage(3, { sender: ME })];

  const rows = buildRows({ messages });

  expect(rows.map(({ isFirstOfSender }) => isFirstOfSender)).toEqual([true, false, true]);
});

it('puts an unsent message after stored ones that are newer', () => {
  const sends = [createOperation(buildSendRequest('chat', { id: 'unsent', text: 'Hello' }))];

  const rows = buildRows({ messages: [createMessage(1)], sends });

  expect(rows.map(({ id }) => id)).toEqual(['message-1', 'unsent']);
});

it('shows a message once when it arrives live before its request is answered', () => {
  const sends = [createOperation(buildSendRequest('chat', { id: 'message-1', text: 'Hello' }))];

  const rows = buildRows({ messages: [createMessage(1)], sends });

  expect(rows.map(({ message }) => message.operation)).toEqual([undefined]);
});

it('erases a message whose deletion is queued', () => {
  const deletions = [createOperation(buildDeleteRequest('message-1'))];

  const [row] = buildRows({ messages: [createMessage(1)], deletions });

  expect(row.message).toMatchObject({ text: '', deletedAt: '2027-01-10T05:00:00Z' });
});
