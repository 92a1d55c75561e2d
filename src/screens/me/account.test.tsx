import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi, Reply, replyWithError } from '../../../dev/testing/FakeApi';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ME } from '../../../dev/testing/startRuntime';
import AboutScreen from './AboutScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import SettingsScreen from './SettingsScreen';

const ACCOUNT_FILE_PATH = `accounts/${ME.id}/tracks/ride.json`;

async function answerDeletionDialog(response, label) {
  const api = new FakeApi().on('DELETE /me', response);
  const app = await renderScreen(DeleteAccountScreen, { api });
  await app.device.files.writeText(ACCOUNT_FILE_PATH, '{}');
  fireEvent.press(screen.getByText('Delete my account'));
  fireEvent.press(await screen.findByText(label));
  return { ...app, api };
}

it('shares the export as a JSON file', async () => {
  const api = new FakeApi().on('GET /me/export', '{"formatVersion":1}');
  const { device } = await renderScreen(SettingsScreen, { api });

  fireEvent.press(screen.getByText('Export my data'));

  await waitFor(() => expect(device.share.sharedFiles).toHaveLength(1));
  const [{ path, mimeType }] = device.share.sharedFiles;
  expect(mimeType).toBe('application/json');
  expect(await device.files.readText(path)).toBe('{"formatVersion":1}');
});

it('clears the phone after the server deleted the account', async () => {
  const { device, runtime } = await answerDeletionDialog(new Reply(204), 'Delete for good');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  expect(runtime.session.accountId).toBeNull();
  expect(await device.files.readText(ACCOUNT_FILE_PATH)).toBeNull();
});

it('keeps the account on the phone when the server refuses, and says why', async () => {
  const refusal = replyWithError(409, 'overdue_alert_active');
  const { device, runtime } = await answerDeletionDialog(refusal, 'Delete for good');

  expect(await screen.findByText(/waiting for an all-clear/)).toBeOnTheScreen();
  expect(runtime.session.accountId).toBe(ME.id);
  expect(await device.files.readText(ACCOUNT_FILE_PATH)).toBe('{}');
});

it('sends no deletion when the dialog is cancelled', async () => {
  const { api } = await answerDeletionDialog(new Reply(204), 'Cancel');

  await waitFor(() => expect(screen.queryByText('Delete for good')).toBeNull());
  expect(api.getRequests('DELETE /me')).toEqual([]);
});

it('links the OpenStreetMap credit to its licence', async () => {
  const { device } = await renderScreen(AboutScreen);

  fireEvent.press(screen.getByText('© OpenStreetMap contributors (ODbL)'));

  expect(device.links.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});
