import { apiUrl } from '../support/stackAddresses';
import { LIST_STATES, type Scene, type SceneContext } from './harness/scene';

async function searchFor({ app }: SceneContext, text: string) {
  await app.navigate('Search');
  const request = app.page.waitForRequest(/\/search\?q=/);
  await app.page.getByRole('searchbox').fill(text);
  await request;
}

export const scenes: Scene[] = [
  { name: 'home', states: [...LIST_STATES, 'scrolled'], open: ({ app }) => app.navigate('Home') },
  {
    name: 'nothing-published',
    account: 'new',
    states: ['loaded', 'scrolled'],
    open: async ({ app }) => {
      const json = { dueCare: [], events: [], articles: [] };
      await app.page.route(`${apiUrl}/home`, (route) => route.fulfill({ json }));
      await app.launch();
    },
  },
  {
    name: 'ride-in-progress',
    account: 'new',
    open: async ({ app, pressKey }) => {
      await app.navigate('Recorder');
      await pressKey('trips.recorder.start');
      await app.navigate('Home');
    },
  },
  {
    name: 'location-request',
    open: async ({ app }) => {
      await app.withDevice(({ location }) => location.setPermission('undetermined'));
      await app.launch();
    },
  },
  // The screen requires params, so opening it without any reaches the error boundary.
  { name: 'crash', open: ({ app }) => app.navigate('EditorReport') },
  { name: 'search-start', open: ({ app }) => app.navigate('Search') },
  {
    name: 'search',
    states: ['loaded', 'scrolled', 'offline', 'loading', 'failed'],
    open: (scene) => searchFor(scene, 'כרמ'),
  },
  {
    name: 'search-domain',
    open: async (scene) => {
      await searchFor(scene, 'סוס');
      await scene.pressKey('home.search.domains.ads');
    },
  },
  { name: 'search-no-match', open: (scene) => searchFor(scene, 'zzz') },
];
