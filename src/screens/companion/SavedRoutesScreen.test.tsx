import { screen } from '@testing-library/react-native';

import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createRoute, ROUTE_ID } from '../../../dev/testing/routeFactories';
import { startRuntime } from '../../../dev/testing/startRuntime';
import SavedRoutesScreen from './SavedRoutesScreen';

async function startWithSavedRoute() {
  const app = await startRuntime();
  await app.runtime.savedRoutes.save(createRoute());
  return app;
}

it('shows the saved hazards with no connection', async () => {
  const app = await startWithSavedRoute();
  await app.runtime.savedRoutes.update(ROUTE_ID, { hazards: [{ id: 'gate' }, { id: 'fence' }] });
  app.setOnline(false);

  await renderScreen(SavedRoutesScreen, { app });

  expect(screen.getByText('2 hazards on the way')).toBeOnTheScreen();
});

it('removes a route and its map after a confirmation', async () => {
  const { device } = await renderScreen(SavedRoutesScreen, { app: await startWithSavedRoute() });

  await press('Remove Carmel ridge');
  await press('Remove');

  expect(screen.getByText('Take a route with you')).toBeOnTheScreen();
  expect(device.offlineMaps.regions.size).toBe(0);
});
