import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createOwnRoute, createRouteFields, ROUTE_ID } from '../../../dev/testing/routeFactories';
import { flushPromises, startRuntime } from '../../../dev/testing/startRuntime';
import EditRouteScreen from './EditRouteScreen';
import { buildRouteCreation } from './routeCreation';

const params = { routeId: ROUTE_ID };

it('sends an edited title', async () => {
  const api = new FakeApi().on(`GET /routes/${ROUTE_ID}`, createOwnRoute());
  await renderScreen(EditRouteScreen, { params, api });

  fireEvent.changeText(screen.getByLabelText('Route name'), ' Carmel loop ');
  await press('Save');

  expect(api.getRequests(`PATCH /routes/${ROUTE_ID}`)[0].body.title).toBe('Carmel loop');
});

it('sends a refused route again with its corrections', async () => {
  const api = new FakeApi().on('POST /routes', replyWithError(422, 'route_hidden_by_trimming'));
  const app = await startRuntime({ api });
  await app.runtime.outbox.enqueue(buildRouteCreation(createRouteFields({ trimsEndpoints: true })));
  await flushPromises();
  api.on('POST /routes', {});
  await renderScreen(EditRouteScreen, { params, app });

  await press('Hide the start and the end', 'switch');
  await press('Save');

  expect(api.getRequests('POST /routes').map(({ body }) => body.trimsEndpoints)).toEqual([
    true,
    false,
  ]);
  expect(app.runtime.outbox.getOperations()).toEqual([]);
});
