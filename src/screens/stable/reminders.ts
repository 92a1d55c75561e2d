import { api } from '../../api/generated/endpoints';
import type { Runtime } from '../../runtime';
import { mergeStable } from './changes';
import { listDueItems } from './dueDates';
import { planReminders, REMINDER_ID_PREFIX } from './reminderPlan';

/** Notifee allows 50 triggers on Android; two stay free for a ride's return-time reminders. */
const MAX_REMINDER_COUNT = 48;

let latestRun: Promise<void> = Promise.resolve();

async function applyPlan(runtime: Runtime, isSuperseded: () => boolean): Promise<void> {
  const { device, outbox, session, store } = runtime;
  const { accountId } = session;
  const scheduledIds = await device.pushScheduler.listScheduledIds();
  const stored = api.endpoints.getStable.select()(store.getState()).data;
  const stable = mergeStable(stored, outbox.getOperations());
  if (!accountId || !stable) return;

  const ownIds = scheduledIds.filter((id) => id.startsWith(REMINDER_ID_PREFIX));
  // Until the stable has loaded, a scheduled reminder cannot be told from a stale one.
  const replaceableIds = stored ? ownIds : [];
  const availableCount = MAX_REMINDER_COUNT - (ownIds.length - replaceableIds.length);
  const reminders = planReminders(listDueItems(stable)).slice(0, Math.max(0, availableCount));

  const staleIds = replaceableIds.filter((id) => !reminders.some((planned) => planned.id === id));
  await Promise.all(staleIds.map((id) => device.pushScheduler.cancel(id)));
  // Existing ones are replaced: their text may have changed, and a force stop clears alarms.
  for (const { id, date, title, body, link } of reminders) {
    if (isSuperseded() || session.accountId !== accountId) return;
    await device.pushScheduler.schedule(id, date, title, { channel: 'care', body, link });
  }
}

/** Makes the phone's care reminders match the due list. Runs never overlap. */
export function reconcileReminders(runtime: Runtime): Promise<void> {
  const isSuperseded = () => latestRun !== run;
  const run: Promise<void> = latestRun
    .then(() => (isSuperseded() ? undefined : applyPlan(runtime, isSuperseded)))
    .catch((error: unknown) => console.warn('reconcileReminders failed', error));
  latestRun = run;
  return run;
}

/** iOS refuses triggers until the permission is granted, so the answer is followed by a run. */
export async function requestReminderPermission(runtime: Runtime): Promise<void> {
  await runtime.device.pushScheduler.requestPermission();
  await reconcileReminders(runtime);
}
