import { act, fireEvent, screen } from '@testing-library/react-native';

import { press } from '../../dev/testing/press';
import { renderApp } from '../../dev/testing/renderApp';
import { ROUTE_ID } from '../../dev/testing/routeFactories';
import { flushPromises, startRuntime } from '../../dev/testing/startRuntime';
import { parseLink } from './links';
import { navigationRef } from './navigationRef';

describe('parseLink', () => {
  it('reads the screen and its id', () => {
    expect(parseLink(`routes/${ROUTE_ID}`)).toEqual({
      name: 'RouteDetail',
      params: { routeId: ROUTE_ID },
    });
  });

  it('ignores a query', () => {
    expect(parseLink('recorder?routeId=1')).toEqual({ name: 'Recorder' });
  });

  it.each(['routes/12', 'routes/..%2Fme', 'routes/%E0', 'unknown'])('rejects %s', (path) => {
    expect(parseLink(path)).toBeNull();
  });
});

describe('in the app', () => {
  const SHEET_ACTION = 'Import GPX file';

  afterEach(() => jest.restoreAllMocks());

  async function tapNotification({ device }, link) {
    act(() => device.pushScheduler.emitTap(link));
    await act(flushPromises);
  }

  async function openSheet() {
    const app = await renderApp(await startRuntime());
    act(() => navigationRef.navigate('Tabs', { screen: 'Routes' }));
    fireEvent.press(screen.getByRole('button', { name: 'Add a route' }));
    await screen.findByText(SHEET_ACTION);
    return app;
  }

  it('says that a link is malformed', async () => {
    const app = await renderApp(await startRuntime());

    await tapNotification(app, 'routes/12');

    expect(screen.getByText('This link is incomplete or out of date.')).toBeOnTheScreen();
  });

  it('opens a screen once for a repeated link', async () => {
    const app = await renderApp(await startRuntime());

    await tapNotification(app, 'stable');
    await tapNotification(app, 'stable');

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
      'Tabs',
      'MyStable',
    ]);
  });

  it('opens the link of the notification that launched it', async () => {
    const app = await startRuntime();
    app.device.pushScheduler.launchLink = 'stable';

    await renderApp(app);

    expect(navigationRef.getCurrentRoute().name).toBe('MyStable');
  });

  it('starts at Home on a retry after the launch link crashed', async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await startRuntime();
    app.api.on(`GET /routes/${ROUTE_ID}`, { id: ROUTE_ID });
    app.device.pushScheduler.launchLink = `routes/${ROUTE_ID}`;
    await renderApp(app);
    await screen.findByText('Something went wrong');

    await press('Try again');

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });

  it('closes an open sheet for a link', async () => {
    const app = await openSheet();

    await tapNotification(app, 'stable');

    expect(screen.queryByText(SHEET_ACTION)).toBeNull();
  });

  it('closes an open sheet when the session ends', async () => {
    const { runtime } = await openSheet();

    await act(() => runtime.session.end());

    expect(screen.queryByText(SHEET_ACTION)).toBeNull();
  });
});
