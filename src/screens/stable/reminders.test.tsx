import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/testing/FakeApi';
import { renderScreen } from '../../../dev/testing/renderScreen';
import {
  createCareRecord,
  createStable,
  createStableApi,
  freezeDate,
  HORSE,
} from '../../../dev/testing/stable';
import { flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import { addToDate } from './dueDates';
import { useStableSync } from './useStableSync';
import { deleteHorse, saveCareRecord, saveHorse } from './writes';

const DETAILS = { channel: 'care', body: '', link: '' };

function StableSync() {
  useStableSync();
  return null;
}

async function launchApp(options) {
  const app = await renderScreen(StableSync, options);
  await act(flushPromises);
  return app;
}

function launchWithRecords(careRecords, horses = [HORSE]) {
  return launchApp({ api: createStableApi({ horses, careRecords }) });
}

async function relaunchApp(app) {
  screen.unmount();
  return launchApp({ app: await app.restart() });
}

async function applyChange(change) {
  await act(async () => change());
  await act(flushPromises);
}

function addRecord({ runtime }, fields) {
  const record = createCareRecord(fields);
  return applyChange(() => saveCareRecord(runtime.outbox, HORSE, 'new', record, { isNew: true }));
}

function listTimes({ device }) {
  return device.pushScheduler.scheduled.map(({ date }) => date.toISOString());
}

/** 12 horses with 3 items each, due a week apart from 20 January. */
function createLargeStable() {
  const horses = Array.from({ length: 12 }, (_, index) => ({ ...HORSE, id: `horse${index}` }));
  const careRecords = horses
    .flatMap(({ id }) => ['shoeing', 'deworming', 'dental'].map((type) => ({ horseId: id, type })))
    .map((fields, index) => {
      const nextDue = addToDate('2027-01-20', { days: 7 * index });
      return createCareRecord({ ...fields, id: `record${index}`, nextDue });
    });
  return { horses, careRecords };
}

beforeEach(() => freezeDate('2027-01-10T10:00:00Z'));
afterEach(() => jest.useRealTimers());

it('C1: reminds at 09:00 in Israel on both sides of the change to summer time', async () => {
  const app = await launchWithRecords([createCareRecord({ nextDue: '2027-03-27' })]);

  expect(listTimes(app)).toEqual(['2027-03-24T07:00:00.000Z', '2027-03-27T06:00:00.000Z']);
});

it('C2: schedules only the due-day reminder for care that is due tomorrow', async () => {
  const app = await launchWithRecords([createCareRecord({ nextDue: '2027-01-11' })]);

  expect(app.device.pushScheduler.scheduled).toMatchObject([
    { title: 'Shoeing · Caramel', body: 'Due today', link: `horses/${HORSE.id}` },
  ]);
});

it('C3: schedules the 48 earliest of 72 reminders', async () => {
  const times = listTimes(await launchApp({ api: createStableApi(createLargeStable()) }));

  expect(times).toHaveLength(48);
  expect([times[0], times[47]]).toEqual(['2027-01-17T07:00:00.000Z', '2027-06-30T06:00:00.000Z']);
});

it('C3: refills the reminders at a launch while offline', async () => {
  const app = await launchApp({ api: createStableApi(createLargeStable()) });
  await applyChange(() => app.setOnline(false));
  jest.setSystemTime(new Date('2027-01-21T10:00:00Z'));

  const times = listTimes(await relaunchApp(app));

  expect([times.length, times[47]]).toEqual([48, '2027-07-07T06:00:00.000Z']);
});

it('C5: replaces the reminders after a newer shoeing entered offline', async () => {
  const app = await launchWithRecords([createCareRecord()]);
  await applyChange(() => app.setOnline(false));

  await addRecord(app, { date: '2027-01-10', nextDue: '2027-02-21' });

  expect(listTimes(app)).toEqual(['2027-02-18T07:00:00.000Z', '2027-02-21T07:00:00.000Z']);
});

it('C5: keeps the reminders after a backdated shoeing', async () => {
  const app = await launchWithRecords([createCareRecord()]);
  await applyChange(() => app.setOnline(false));

  await addRecord(app, { date: '2026-12-10', nextDue: '2027-01-21' });

  expect(listTimes(app)).toEqual(['2027-02-08T07:00:00.000Z', '2027-02-11T07:00:00.000Z']);
});

it('keeps a sent record when the connection drops before the refetch', async () => {
  const app = await launchWithRecords([]);
  app.api.on(`POST /horses/${HORSE.id}/care-records`, () => {
    app.api.isReachable = false;
    return {};
  });
  await addRecord(app, { nextDue: '2027-01-11' });

  const restarted = await relaunchApp(app);

  expect(restarted.runtime.outbox.getOperations()).toEqual([]);
  expect(listTimes(restarted)).toEqual(['2027-01-11T07:00:00.000Z']);
});

it('combines the reminders of 12 horses that are due on one day', async () => {
  const { horses } = createLargeStable();
  const records = horses.map(({ id }) => createCareRecord({ id, horseId: id }));

  const { device } = await launchWithRecords(records, horses);

  const expected = { title: '12 care items are coming up', link: 'stable' };
  expect(device.pushScheduler.scheduled).toMatchObject([expected, expected]);
});

it('cancels the reminders of a deleted horse and no others', async () => {
  const app = await launchWithRecords([createCareRecord()]);
  await app.device.pushScheduler.schedule('ride:1', new Date('2027-02-01'), 'Ride', DETAILS);
  await applyChange(() => app.setOnline(false));

  await applyChange(() => deleteHorse(app.runtime.outbox, HORSE));

  expect(await app.device.pushScheduler.listScheduledIds()).toEqual(['ride:1']);
});

it('cancels nothing while the stable has not loaded', async () => {
  const app = await startRuntime({ api: new FakeApi() });
  app.setOnline(false);
  await app.device.pushScheduler.schedule('care:1', new Date('2027-02-01'), 'Shoeing', DETAILS);
  await saveHorse(app.runtime.outbox, HORSE.id, HORSE, { isNew: true });

  await launchApp({ app });

  expect(await app.device.pushScheduler.listScheduledIds()).toEqual(['care:1']);
});

it('follows a change from another phone on return to the foreground', async () => {
  const app = await launchWithRecords([createCareRecord()]);
  app.api.on('GET /stable', createStable());
  act(() => app.device.system.setForeground(false));
  jest.setSystemTime(Date.now() + 60_000);

  await applyChange(() => app.device.system.setForeground(true));

  expect(listTimes(app)).toEqual([]);
});
