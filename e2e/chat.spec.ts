import { randomUUID } from 'node:crypto';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function sendMessage(app: AppDriver, text: string): Promise<void> {
  await app.fill('הודעה', text);
  await app.press('שליחה');
}

test('acceptance 10: the chat of a private group opens on approval, and is then live', async ({
  rider: admin,
  openRider,
}) => {
  const group = { id: randomUUID(), name: 'רוכבי הגליל', region: 'north', isPrivate: true };
  const { conversationId } = await admin.api.post('/groups', group);
  const { app, me } = await openRider();

  await test.step('the chat stays hidden while the request is pending', async () => {
    await admin.app.navigate('Conversation', { conversationId });
    await sendMessage(admin.app, 'לפני האישור');
    await app.navigate('GroupDetail', { groupId: group.id });
    await app.press(await app.translate('community.groups.requestToJoin'));
    await expect(app.getText('בהמתנה לאישור')).toBeVisible();
    await app.navigate('Conversation', { conversationId });
    await expect(app.getText(await app.translate('common.goneTitle'))).toBeVisible();
    await app.press(await app.translate('common.actions.back'));
  });

  await test.step('the approval opens it without a reload', async () => {
    await admin.app.navigate('GroupMembers', { groupId: group.id, status: 'pending' });
    await admin.app.press(await admin.app.translate('community.members.approve'));
    await admin.app.press(await admin.app.translate('common.actions.back'));
    await app.press(await app.translate('community.groups.openChat'));
    await expect(app.getText('לפני האישור')).toBeVisible();
  });

  await test.step('messages arrive live', async () => {
    await sendMessage(admin.app, 'ברוכים הבאים');
    await expect(app.getText('ברוכים הבאים')).toBeVisible();
  });

  await test.step('messages written offline arrive once and in order', async () => {
    await app.setOnline(false);
    await sendMessage(app, 'מהשטח 1');
    await sendMessage(app, 'מהשטח 2');
    await sendMessage(admin.app, 'בזמן הניתוק');
    await expect(app.page.getByText('תישלח כשתחזור הקליטה')).toHaveCount(2);
    await app.setOnline(true);
    await expect(app.getText('בזמן הניתוק')).toBeVisible();
    await expect(admin.app.getText('מהשטח 2')).toBeVisible();
    const { items } = await admin.api.get(`/conversations/${conversationId}/messages?after=0`);
    const texts = items.map(({ text }: { text: string }) => text);
    expect(texts.filter((text: string) => text.startsWith('מהשטח'))).toEqual([
      'מהשטח 1',
      'מהשטח 2',
    ]);
  });

  await test.step('removal closes the chat at once', async () => {
    await admin.api.delete(`/groups/${group.id}/members/${me.id}`);
    await expect(app.getText(await app.translate('common.goneTitle'))).toBeVisible();
    await expect(app.getText('ברוכים הבאים')).toBeHidden();
  });
});

test('a long chat follows live messages and pages back through its history', async ({
  rider: { app, api },
}) => {
  const group = { id: randomUUID(), name: 'רוכבי העמק', region: 'north', isPrivate: false };
  const { conversationId } = await api.post('/groups', group);
  const postMessage = (text: string) =>
    api.post(`/conversations/${conversationId}/messages`, { id: randomUUID(), text });
  // Offline, the app receives none of these live, so it must page back to reach the first.
  await app.setOnline(false);
  for (let number = 1; number <= 55; number++) await postMessage(`הודעה ${number}.`);
  await app.setOnline(true);
  await app.navigate('Conversation', { conversationId });
  await expect(app.getText('הודעה 55.')).toBeInViewport();

  await postMessage('חדשה');
  await expect(app.getText(/^חדשה$/)).toBeInViewport({ ratio: 1 });

  // Not over the newest message, where the jump button appears and takes the wheel events.
  await app.getText('הודעה 52.').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -5000);
    await expect(app.getText('הודעה 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
