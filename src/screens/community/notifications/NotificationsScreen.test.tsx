import { screen } from '@testing-library/react-native';

import { createRider } from '../../../../dev/testing/communityFactories';
import { FakeApi } from '../../../../dev/testing/FakeApi';
import { press } from '../../../../dev/testing/press';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createPage } from '../../../../dev/testing/startRuntime';
import NotificationsScreen from './NotificationsScreen';

const CREATED_AT = '2027-01-02T06:00:00.123456Z';

function createNotificationPage(fields) {
  const defaults = {
    id: 'notification-1',
    kind: 'friend_request',
    actor: createRider(),
    targetId: 'target',
    subject: 'Carmel',
    createdAt: CREATED_AT,
    readAt: CREATED_AT,
  };
  return createPage([{ ...defaults, ...fields }]);
}

function renderNotification(fields, api = new FakeApi()) {
  api.on('GET /notifications', createNotificationPage(fields));
  return renderScreen(NotificationsScreen, { api });
}

it.each([
  ['friend_request', 'Dana sent you', 'RiderProfile', { userId: 'target' }],
  ['friend_accepted', 'Dana accepted', 'RiderProfile', { userId: 'target' }],
  ['join_request', 'join “Carmel”', 'GroupMembers', { groupId: 'target', status: 'pending' }],
  ['join_approved', 'member of “Carmel”', 'GroupDetail', { groupId: 'target' }],
  ['ride_proposal', 'Dana proposed', 'ProposalDetail', { proposalId: 'target' }],
  ['ride_cancelled', 'was cancelled', 'ProposalDetail', { proposalId: 'target' }],
  ['trip_participant', 'Dana added you', 'TripDetail', { tripId: 'target' }],
  ['report_status', 'Your hazard report', 'HazardDetail', { reportId: 'target' }],
  ['ad_expiring', '“Carmel” expires', 'AdDetail', { adId: 'target' }],
  ['claim_approved', 'is now yours', 'BusinessDetail', { businessId: 'target' }],
  ['claim_rejected', 'was not approved', 'BusinessDetail', { businessId: 'target' }],
])('opens the screen of %s', async (kind, text, name, params) => {
  const { navigations } = await renderNotification({ kind });

  await press(new RegExp(text));

  expect(navigations).toEqual([{ name, params }]);
});

it('translates the status of a report', async () => {
  await renderNotification({ kind: 'report_status', actor: null, subject: 'resolved' });

  expect(screen.getByText('Your hazard report: Resolved')).toBeOnTheScreen();
});

function renderUnreadNotification() {
  const api = new FakeApi().on('POST /notifications/read', () => {
    api.on('GET /notifications', createNotificationPage());
    return {};
  });
  return renderNotification({ readAt: null }, api);
}

it('marks the shown notifications as read', async () => {
  const { api } = await renderUnreadNotification();

  expect(api.getRequests('POST /notifications/read').map(({ body }) => body)).toEqual([
    { until: CREATED_AT },
  ]);
});

it('labels a notification as new for the rest of the visit', async () => {
  await renderUnreadNotification();

  expect(screen.getByText(/^New/)).toBeOnTheScreen();
});

it('omits a kind that it does not know', async () => {
  await renderNotification({ kind: 'future_kind' });

  expect(screen.getByText('All quiet in the stable')).toBeOnTheScreen();
});
