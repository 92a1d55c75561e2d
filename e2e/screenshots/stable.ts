import { randomUUID } from 'node:crypto';

import { refuseWrites } from './harness/overrideResponses';
import { DETAIL_STATES, FORM_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

async function getHorseParams({ api }: SceneContext): Promise<{ horseId: string }> {
  return { horseId: (await api.get('/stable')).horses[0].id };
}

async function openHorse(context: SceneContext): Promise<void> {
  await context.app.navigate('HorseDetail', await getHorseParams(context));
}

async function openCareRecord({ app, api }: SceneContext): Promise<void> {
  await app.navigate('EditCare', { recordId: (await api.get('/stable')).careRecords[0].id });
}

async function saveHorseWithLongName({ app, pressKey }: SceneContext): Promise<void> {
  await app.navigate('HorseForm');
  await app.fill(await app.translate('stable.horse.name'), 'ברק של הרי הגליל העליון השלישי');
  await pressKey('stable.sexes.stallion');
  await pressKey('common.actions.save');
  await app.getControl(await app.translate('stable.horse.actions')).waitFor();
  // The toast would cover the pending or refused state.
  const toast = app.page.getByText(await app.translate('common.saved'), { exact: true });
  await toast.waitFor({ state: 'hidden' });
}

export const scenes: Scene[] = [
  {
    name: 'list',
    states: [...LIST_STATES, 'scrolled'],
    open: ({ app }) => app.navigate('MyStable'),
  },
  {
    name: 'notifications-denied',
    open: async ({ app }) => {
      await app.withDevice((device) => void (device.pushScheduler.permission = 'blocked'));
      await app.navigate('MyStable');
    },
  },
  { name: 'horse', states: DETAIL_STATES, open: openHorse },
  {
    name: 'unsent-horse',
    account: 'new',
    open: async (context) => {
      await context.app.waitUntilIdle();
      await context.app.setOnline(false);
      await saveHorseWithLongName(context);
    },
  },
  {
    name: 'delete-horse',
    open: async (context) => {
      await openHorse(context);
      await context.pressKey('stable.horse.actions');
      await context.pressKey('stable.horse.delete');
    },
  },
  {
    name: 'horse-form',
    states: FORM_STATES,
    open: async (context) => context.app.navigate('HorseForm', await getHorseParams(context)),
  },
  {
    name: 'add-care',
    states: [...FORM_STATES, 'loading', 'failed'],
    open: async (context) =>
      context.app.navigate('AddCare', { ...(await getHorseParams(context)), type: 'vaccination' }),
  },
  {
    name: 'edit-care',
    states: FORM_STATES,
    open: openCareRecord,
  },
  {
    name: 'care-log',
    states: ['loaded', 'offline', 'loading', 'failed'],
    open: async (context) => context.app.navigate('CareLog', await getHorseParams(context)),
  },
  {
    name: 'rides',
    states: ['loaded', 'offline', 'loading', 'failed'],
    open: async (context) => context.app.navigate('HorseRides', await getHorseParams(context)),
  },
  {
    name: 'professionals',
    open: async (context) => {
      await openHorse(context);
      await context.app.getControl(/^ד״ר עמית/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'trip',
    open: async ({ app, api }) =>
      app.navigate('TripDetail', { tripId: (await api.get('/stable')).recentRides[0].id }),
  },
  {
    name: 'trip-form',
    open: async ({ app, api }) =>
      app.navigate('EditTrip', { tripId: (await api.get('/stable')).recentRides[0].id }),
  },
  { name: 'me-tab', open: ({ app }) => app.navigate('Me') },
  {
    name: 'link-professional',
    states: DETAIL_STATES,
    open: async ({ app, api }) =>
      app.navigate('LinkProfessional', { horseId: (await api.get('/stable')).horses[1].id }),
  },
  {
    name: 'contact-form',
    open: async (context) =>
      context.app.navigate('ProfessionalContactForm', await getHorseParams(context)),
  },
  {
    name: 'link-no-results',
    open: async (context) => {
      const { app } = context;
      await app.navigate('LinkProfessional', await getHorseParams(context));
      await app.page.getByPlaceholder(await app.translate('businesses.search')).fill('zzzz');
      await app.getText(await app.translate('stable.professionals.noResults')).waitFor();
    },
  },
  {
    name: 'empty-rides',
    account: 'new',
    open: async (context) => {
      const horse = { id: randomUUID(), name: 'ברק', sex: 'gelding' };
      await context.api.post('/horses', horse);
      await context.app.launch();
      await context.app.navigate('HorseRides', { horseId: horse.id });
    },
  },
  {
    name: 'horse-menu',
    open: async (context) => {
      await openHorse(context);
      await context.pressKey('stable.horse.actions');
    },
  },
  {
    name: 'delete-care',
    open: async (context) => {
      await openCareRecord(context);
      await context.pressKey('stable.care.delete');
    },
  },
  {
    name: 'next-due',
    open: async (context) => {
      const { app } = context;
      await app.navigate('AddCare', await getHorseParams(context));
      await app.getText(await app.translate('stable.care.reminderHint')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'add-care-errors',
    open: async ({ app, pressKey }) => {
      await app.navigate('AddCare', { type: 'vaccination' });
      await pressKey('common.actions.save');
    },
  },
  {
    name: 'refused-horse',
    account: 'new',
    open: async (context) => {
      await refuseWrites(context, '/horses', 'too_many_horses');
      await saveHorseWithLongName(context);
    },
  },
  {
    name: 'unsent-list',
    account: 'new',
    open: async (context) => {
      await context.app.waitUntilIdle();
      await context.app.setOnline(false);
      await saveHorseWithLongName(context);
      await context.app.navigate('MyStable');
    },
  },
  {
    name: 'horse-form-errors',
    open: async ({ app, pressKey }) => {
      await app.navigate('HorseForm');
      await pressKey('common.actions.save');
    },
  },
  {
    name: 'empty-care-log',
    open: async (context) => {
      await context.app.navigate('CareLog', await getHorseParams(context));
      await context.pressKey('stable.careTypes.other');
    },
  },
  {
    name: 'professional-menu',
    open: async (context) => {
      await openHorse(context);
      await context.app.press(/^ד״ר עמית/);
    },
  },
];
