import { DETAIL_STATES, LIST_STATES, type Scene, type SceneContext } from './harness/scene';

const account = 'editor@example.com';

async function getFirstEventParams({ api }: SceneContext) {
  return { eventId: (await api.get('/events')).items[0].id };
}

export const scenes: Scene[] = [
  { name: 'list', states: LIST_STATES, open: ({ app }) => app.navigate('Events') },
  {
    name: 'calendar',
    states: ['loaded', 'scrolled', 'empty'],
    open: async ({ app, pressKey }) => {
      await app.navigate('Events');
      await pressKey('events.views.calendar');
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
    states: ['loaded', 'offline', 'empty'],
    open: ({ app }) => app.navigate('EditorEvents'),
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
    states: ['loaded', 'scrolled'],
    open: async (scene) => scene.app.navigate('EventForm', await getFirstEventParams(scene)),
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
