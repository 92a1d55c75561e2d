import type { EventSummary } from '../../src/api/generated/endpoints';
import { DETAIL_STATES, LIST_STATES, type Scene, type SceneContext } from './harness/scene';

const account = 'editor@example.com';

async function getFirstEventParams({ api }: SceneContext) {
  return { eventId: (await api.get('/events')).items[0].id };
}

export const scenes: Scene[] = [
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('Events') },
  {
    name: 'calendar',
    states: [...LIST_STATES, 'scrolled'],
    open: async ({ app, pressKey }) => {
      await app.navigate('Events');
      await pressKey('events.views.calendar');
    },
  },
  {
    name: 'calendar-day',
    states: ['scrolled'],
    open: async ({ app, pressKey }) => {
      await app.navigate('Events');
      await pressKey('events.views.calendar');
      await app.page.getByRole('button', { name: /, 15 / }).first().click();
    },
  },
  {
    name: 'regions',
    open: async ({ app, pressKey }) => {
      await app.navigate('Events');
      await pressKey('events.allRegions');
    },
  },
  {
    name: 'no-match',
    account: 'new',
    open: async ({ app, pressKey }) => {
      await app.navigate('Events');
      await pressKey('events.interested');
    },
  },
  {
    name: 'interest-unsent',
    account: 'new',
    open: async (scene) => {
      await scene.app.navigate('EventDetail', await getFirstEventParams(scene));
      await scene.app.waitUntilIdle();
      await scene.app.setOnline(false);
      await scene.pressKey('events.interested');
    },
  },
  {
    name: 'detail',
    states: DETAIL_STATES,
    open: async (scene) => scene.app.navigate('EventDetail', await getFirstEventParams(scene)),
  },
  {
    name: 'editor-list',
    account,
    states: LIST_STATES,
    open: ({ app }) => app.navigate('EditorEvents'),
  },
  {
    name: 'draft-detail',
    account,
    open: async ({ app, api }) => {
      const events: EventSummary[] = (await api.get('/editor/events')).items;
      const draft = events.find(({ publishedAt }) => !publishedAt);
      if (!draft) throw new Error('Every demo event has a publishedAt');
      await app.navigate('EventDetail', { eventId: draft.id });
    },
  },
  {
    name: 'editor-errors',
    account,
    open: async ({ app, pressKey }) => {
      await app.navigate('EventForm');
      await pressKey('publishing.saveDraft');
    },
  },
  {
    name: 'editor-form',
    account,
    states: DETAIL_STATES,
    open: async (scene) => scene.app.navigate('EventForm', await getFirstEventParams(scene)),
  },
  {
    name: 'editor-dates',
    account,
    open: async (scene) => {
      const { app } = scene;
      await app.navigate('EventForm', await getFirstEventParams(scene));
      await app
        .getText(await app.translate('events.editor.when'))
        .first()
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'editor-preview',
    account,
    open: async (scene) => {
      await scene.app.navigate('EventForm', await getFirstEventParams(scene));
      await scene.pressKey('publishing.preview');
    },
  },
];
