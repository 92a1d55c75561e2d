import { screen } from '@testing-library/react-native';

import { FakeApi, Reply, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ME } from '../../../dev/testing/startRuntime';
import DeleteAccountScreen from './DeleteAccountScreen';

const ACCOUNT_FILE_PATH = `accounts/${ME.id}/tracks/ride.json`;

async function answerDeletionDialog(response, label) {
  const api = new FakeApi().on('DELETE /me', response);
  const app = await renderScreen(DeleteAccountScreen, { api });
  await app.device.files.writeText(ACCOUNT_FILE_PATH, '{}');
  await press('Delete my account');
  await press(label);
  return app;
}

describe('when the server deletes the account', () => {
  const deleteAccount = () => answerDeletionDialog(new Reply(204), 'Delete for good');

  it('confirms the deletion', async () => {
    await deleteAccount();

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  it('ends the session', async () => {
    const { runtime } = await deleteAccount();

    expect(runtime.session.accountId).toBeNull();
  });

  it("removes the account's files", async () => {
    const { device } = await deleteAccount();

    expect(await device.files.readText(ACCOUNT_FILE_PATH)).toBeNull();
  });
});

describe('when the server refuses', () => {
  const attemptDeletion = () =>
    answerDeletionDialog(replyWithError(409, 'overdue_alert_active'), 'Delete for good');

  it('says why', async () => {
    await attemptDeletion();

    expect(screen.getByText(/waiting for an all-clear/)).toBeOnTheScreen();
  });

  it('keeps the session', async () => {
    const { runtime } = await attemptDeletion();

    expect(runtime.session.accountId).toBe(ME.id);
  });

  it("keeps the account's files", async () => {
    const { device } = await attemptDeletion();

    expect(await device.files.readText(ACCOUNT_FILE_PATH)).toBe('{}');
  });
});

describe('when the dialog is cancelled', () => {
  const cancelDeletion = () => answerDeletionDialog(new Reply(204), 'Cancel');

  it('closes the dialog', async () => {
    await cancelDeletion();

    expect(screen.queryByText('Delete for good')).toBeNull();
  });

  it('sends no deletion', async () => {
    const { api } = await cancelDeletion();

    expect(api.getRequests('DELETE /me')).toEqual([]);
  });
});
