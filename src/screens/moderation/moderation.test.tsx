import { act, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import HiddenNotice from './HiddenNotice';
import ReportButton from './ReportButton';
import SuspendedScreen from './SuspendedScreen';

const AdReportButton = () => <ReportButton targetType="ad" targetId="ad-1" />;
const HiddenAdNotice = () => <HiddenNotice targetType="ad" targetId="ad-1" />;

async function reportAsFraud() {
  await press('Report ad');
  await press('Fraud or impersonation', 'radio');
  await press('Send report');
}

it('sends a flag made offline when the connection returns', async () => {
  const api = new FakeApi().on('POST /content-flags', {});
  const { setOnline } = await renderScreen(AdReportButton, { api });
  act(() => setOnline(false));
  await reportAsFraud();

  act(() => setOnline(true));
  await act(flushPromises);

  expect(api.getRequests('POST /content-flags').map(({ body }) => body)).toEqual([
    { targetType: 'ad', targetId: 'ad-1', reason: 'fraud' },
  ]);
});

it('requires a reason', async () => {
  await renderScreen(AdReportButton);

  await press('Report ad');

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('leaves no failed draft when the flagged item is already gone', async () => {
  const api = new FakeApi().on('POST /content-flags', replyWithError(404, 'not_found'));
  const { runtime } = await renderScreen(AdReportButton, { api });

  await reportAsFraud();

  expect(api.getRequests('POST /content-flags')).toHaveLength(1);
  expect(runtime.outbox.getOperations()).toEqual([]);
});

it.each([
  [false, 'Several riders reported it, and an editor will review it. Reason: Harm to animals.'],
  [true, 'An editor decided to hide it. Reason: Harm to animals.'],
])('tells the owner why an item is hidden when isReviewed is %s', async (isReviewed, expected) => {
  const reason = { reason: 'animal_welfare', isReviewed };

  await renderScreen(HiddenAdNotice, {
    api: new FakeApi().on('GET /hidden-reasons/ad/ad-1', reason),
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('lets a suspended rider stop the recording without losing the ride', async () => {
  const app = await startRuntime();
  await app.runtime.recorder.startRide();
  await renderScreen(SuspendedScreen, { app });

  await press('Stop recording');

  expect(app.runtime.recorder.getState().ride.status).toBe('stopped');
});
