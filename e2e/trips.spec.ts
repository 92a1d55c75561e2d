import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test.use({ language: 'en' });

async function startRide(app: AppDriver): Promise<void> {
  await app.shiftClock(-3_600_000);
  await app.navigate('MyTrips');
  await app.press('Record a ride');
  await app.press('Start');
  await expect(app.getControl('Pause')).toBeVisible();
}

async function saveRide(app: AppDriver, title: string): Promise<void> {
  await app.press('Finish');
  await app.fill('Title', title);
  await app.press('Save');
  await expect(app.getControl('Publish as route')).toBeVisible();
}

test('acceptance 5: a 1 km ride appears in My Trips and can be published', async ({
  rider: { app, api },
}) => {
  await startRide(app);
  await app.simulateRide({ distanceM: 1000 });
  await saveRide(app, 'One kilometre');
  await expect(app.getText('Waiting to send')).toHaveCount(0);

  await app.press('Back');
  await app.press(/One kilometre.*1 km/);
  await expect(app.getControl('Publish as route')).toBeEnabled();
  expect((await api.get('/trips')).items).toMatchObject([
    { title: 'One kilometre', distanceKm: expect.closeTo(1, 2), visibility: 'private' },
  ]);
});

test('acceptance 6: a 150 m trip cannot be published', async ({ rider: { app } }) => {
  await startRide(app);
  await app.simulateRide({ distanceM: 150 });
  await saveRide(app, 'Around the yard');
  await expect(app.getControl('Publish as route')).toBeDisabled();
  await expect(app.getText('A route must be at least 200 m long.')).toBeVisible();
});

test('a ride recorded with no signal survives a kill and becomes a route that another rider opens', async ({
  rider: { app, api },
  openRider,
}) => {
  await app.setOnline(false);
  await startRide(app);
  await app.simulateRide({ distanceM: 2000 });
  await app.launch();
  await app.press(/Recording interrupted.*2 km/);
  await saveRide(app, 'Menashe ridge');

  await app.launch();
  await app.navigate('MyTrips');
  await expect(app.getControl(/Menashe ridge.*2 km.*Waiting to send/)).toBeVisible();
  await app.setOnline(true);
  await expect(app.getText('Waiting to send')).toHaveCount(0);

  await app.press(/Menashe ridge/);
  await app.press('Publish as route');
  await app.press('Easy');
  await app.press('Publish route');
  const getPublishedRouteId = async () => {
    const [trip] = (await api.get('/trips')).items;
    return (await api.get(`/trips/${trip.id}`)).publishedRouteId;
  };
  await expect.poll(getPublishedRouteId).not.toBeNull();

  const other = await openRider();
  await other.app.openLink(`routes/${await getPublishedRouteId()}`);
  await expect(other.app.getText('Menashe ridge')).toBeVisible();
  // 200 m is trimmed from each end.
  await expect(other.app.getText(/^1\.6$/)).toBeVisible();
});
