import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createCareRecord, createStableApi, freezeDate, HORSE } from '../../../dev/testing/stable';
import { createPage } from '../../../dev/testing/startRuntime';
import AddCareScreen from './AddCareScreen';
import ContactFormScreen from './ContactFormScreen';
import EditCareScreen from './EditCareScreen';
import HorseDetailScreen from './HorseDetailScreen';
import HorseFormScreen from './HorseFormScreen';
import LinkProfessionalScreen from './LinkProfessionalScreen';
import MyStableScreen from './MyStableScreen';

const params = { horseId: HORSE.id };
const FARRIER = { businessId: null, role: 'farrier', name: 'Avi', phone: '+972502345678' };

async function renderOffline(Screen, stableFields, options = {}) {
  const app = await renderScreen(Screen, {
    params,
    api: createStableApi(stableFields),
    ...options,
  });
  await act(async () => app.setOnline(false));
  const listQueuedArgs = () => app.runtime.outbox.getOperations().map(({ args }) => args);
  return { ...app, listQueuedArgs };
}

function createDeviceWithPermission(permission) {
  const device = createFakeDevice();
  device.pushScheduler.permission = permission;
  return device;
}

beforeEach(() => freezeDate('2027-01-10T10:00:00Z'));
afterEach(() => jest.useRealTimers());

it('acceptance 12: offers the first horse on a new account', async () => {
  await renderOffline(MyStableScreen, { horses: [] });

  expect(screen.getByText('Add your first horse')).toBeOnTheScreen();
});

it('acceptance 9: asks for notifications with the first shoeing and schedules it', async () => {
  const device = createDeviceWithPermission('undetermined');
  await renderOffline(AddCareScreen, {}, { device });

  await press('Save');

  expect(device.pushScheduler.permissionRequestCount).toBe(1);
  expect(device.pushScheduler.scheduled.map(({ date }) => date.toISOString())).toEqual([
    '2027-02-18T07:00:00.000Z',
    '2027-02-21T07:00:00.000Z',
  ]);
});

it('records one entry for every chosen horse', async () => {
  const other = { ...HORSE, id: 'luna', name: 'Luna' };
  const { listQueuedArgs } = await renderOffline(AddCareScreen, { horses: [HORSE, other] });

  await press('All horses');
  await press('Deworming', 'radio');
  await press('Save');

  const careRecordCreate = { type: 'deworming', date: '2027-01-10', nextDue: '2027-04-10' };
  expect(listQueuedArgs()).toMatchObject([
    { horseId: HORSE.id, careRecordCreate },
    { horseId: 'luna', careRecordCreate },
  ]);
});

it('requires a horse when the stable has several', async () => {
  const horses = [HORSE, { ...HORSE, id: 'luna', name: 'Luna' }];
  await renderOffline(AddCareScreen, { horses }, { params: undefined });

  await press('Save');

  expect(screen.getByText('Choose at least one horse')).toBeOnTheScreen();
});

it('requires the vaccine of a vaccination', async () => {
  await renderOffline(AddCareScreen);

  await press('Vaccination', 'radio');
  await press('Save');

  expect(screen.getByText('Choose the vaccine')).toBeOnTheScreen();
});

it('deletes an edited record after one confirmation', async () => {
  const { listQueuedArgs, hasGoneBack } = await renderOffline(
    EditCareScreen,
    { careRecords: [createCareRecord()] },
    { params: { recordId: 'record' } },
  );
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Front only');

  await press('Delete this record');
  await press('Delete');

  expect(listQueuedArgs()).toEqual([{ horseId: HORSE.id, recordId: 'record' }]);
  expect(hasGoneBack()).toBe(true);
});

it.each(['9', '2028', '20x8'])('refuses %s as a year of birth', async (text) => {
  await renderOffline(HorseFormScreen);

  fireEvent.changeText(screen.getByLabelText('Year of birth'), text);
  await press('Save');

  expect(screen.getByText(/Enter a four-digit year/)).toBeOnTheScreen();
});

it('says in words that care is overdue', async () => {
  const careRecords = [createCareRecord({ nextDue: '2027-01-07' })];
  await renderOffline(HorseDetailScreen, { careRecords });

  expect(screen.getByText('3 days overdue')).toHaveStyle({ color: '#B91C1C' });
});

it('links to Settings when notifications are denied', async () => {
  const device = createDeviceWithPermission('blocked');
  const openSettings = jest.spyOn(device.links, 'openSettings');
  await renderOffline(HorseDetailScreen, { careRecords: [createCareRecord()] }, { device });

  await press('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('calls a professional from the horse’s screen', async () => {
  const professionals = [{ ...FARRIER, id: 'link', horseId: HORSE.id }];
  const { device } = await renderOffline(HorseDetailScreen, { professionals });

  await press('Call Avi');

  expect(device.links.dialedPhones).toEqual(['+972502345678']);
});

it('links a listing from the services board', async () => {
  const listing = { id: 'listing', type: 'vet', name: 'Clinic', phone: '*3639', serviceArea: '' };
  const api = createStableApi().on('GET /businesses', createPage([listing]));
  const { listQueuedArgs } = await renderOffline(LinkProfessionalScreen, {}, { api });

  await press('Link Clinic');

  expect(listQueuedArgs()).toMatchObject([
    { horseId: HORSE.id, professionalCreate: { businessId: 'listing', role: 'vet' } },
  ]);
});

it('offers the private contact of another horse', async () => {
  const { listQueuedArgs } = await renderOffline(LinkProfessionalScreen, {
    horses: [HORSE, { ...HORSE, id: 'luna' }],
    professionals: [{ ...FARRIER, id: 'link', horseId: 'luna' }],
  });

  await press('Link Avi');

  expect(listQueuedArgs()).toMatchObject([{ horseId: HORSE.id, professionalCreate: FARRIER }]);
});

it('links a professional once after a double tap', async () => {
  const { listQueuedArgs } = await renderOffline(LinkProfessionalScreen, {
    horses: [HORSE, { ...HORSE, id: 'luna' }],
    professionals: [{ ...FARRIER, id: 'link', horseId: 'luna' }],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Link Avi' }));
  await press('Link Avi');

  expect(listQueuedArgs()).toHaveLength(1);
});

it('adds a farrier with no listing as a private contact', async () => {
  const { listQueuedArgs } = await renderOffline(ContactFormScreen);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Avi');
  fireEvent.changeText(screen.getByLabelText('Phone'), '050-234-5678');
  await press('Save');

  expect(listQueuedArgs()).toMatchObject([
    { professionalCreate: { name: 'Avi', phone: '+972502345678', role: 'farrier' } },
  ]);
});

it('shares the care history as text', async () => {
  const record = createCareRecord({ performedBy: 'Avi', notes: 'Front only\nNew pads' });
  const { device } = await renderOffline(HorseDetailScreen, { careRecords: [record] });

  await press('Share the care history');

  expect(device.share.sharedTexts).toEqual([
    'Care history of Caramel\nGelding\n\nNext due\n• Shoeing: 11 February 2027\n\n' +
      'Care log\n• 31 December 2026 · Shoeing · Avi\n   Front only\n   New pads',
  ]);
});

it('says that a deleted horse is no longer available', async () => {
  await renderOffline(HorseDetailScreen, { horses: [] });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
