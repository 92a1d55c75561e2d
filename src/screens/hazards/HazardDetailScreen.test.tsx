import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  createAuthority,
  createReport,
  createReportRequest,
  createStatusChange,
} from '../../../dev/testing/hazardFixtures';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { startRuntime } from '../../../dev/testing/startRuntime';
import HazardDetailScreen from './HazardDetailScreen';

const params = { reportId: 'report' };

async function renderReport(fields) {
  const api = new FakeApi().on('GET /hazard-reports/report', createReport(fields));
  const app = await renderScreen(HazardDetailScreen, { api, params });
  await screen.findByText('Torn wire');
  return app;
}

it('tells the reporter that an authority without an address has not been reached', async () => {
  await renderReport({ authority: createAuthority({ hasAddress: false }) });
  expect(screen.getByText(/no address for Hof HaCarmel, so the report has not/)).toBeOnTheScreen();
});

it('tells the reporter that delivery is being retried', async () => {
  await renderReport({ isDeliveryDelayed: true });
  expect(screen.getByText('The e-mail has not gone out yet. We keep trying.')).toBeOnTheScreen();
});

it("shows the editor's reason for a rejection", async () => {
  const rejection = createStatusChange({ status: 'rejected', actor: 'editor', note: 'Duplicate' });
  await renderReport({ status: 'rejected', history: [createStatusChange(), rejection] });
  expect(screen.getByText('Duplicate')).toBeOnTheScreen();
});

it('offers no answer buttons on a closed report', async () => {
  await renderReport({ status: 'rejected' });
  expect(screen.queryByRole('button', { name: 'Still there' })).toBeNull();
});

it('queues only the latest answer given offline', async () => {
  const app = await renderReport({ isMine: false, history: [] });
  act(() => app.setOnline(false));
  await press('Still there');
  await press('Cleared');
  const answers = app.runtime.outbox.getOperations().map(({ args }) => args.hazardAnswerUpdate);
  expect(answers).toMatchObject([{ answer: 'cleared' }]);
});

it('asks the reporter before closing the report', async () => {
  const app = await renderReport();
  await press('Cleared');
  expect(screen.getByText('Close your report?')).toBeOnTheScreen();
  expect(app.runtime.outbox.getOperations()).toEqual([]);
});

it('opens a queued report without the server', async () => {
  const app = await startRuntime();
  app.setOnline(false);
  await app.runtime.outbox.enqueue(createReportRequest('report'));
  await renderScreen(HazardDetailScreen, { app, params });
  expect(screen.getByText('Saved on the phone')).toBeOnTheScreen();
});
