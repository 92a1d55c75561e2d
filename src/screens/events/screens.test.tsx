import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEvent, EVENT_ID } from '../../../dev/testing/contentFixtures';
import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage, flushPromises } from '../../../dev/testing/startRuntime';
import EventFormScreen from './editor/EventFormScreen';
import EventDetailScreen from './EventDetailScreen';
import EventsScreen from './EventsScreen';

const INTEREST_ROUTE = `PUT /events/${EVENT_ID}/interest`;
const UPDATE_ROUTE = `PUT /editor/events/${EVENT_ID}`;

function renderEvent(Component, fields = {}) {
  const api = new FakeApi()
    .on(`GET /events/${EVENT_ID}`, createEvent(fields))
    .on(INTEREST_ROUTE, {})
    .on(UPDATE_ROUTE, {});
  return renderScreen(Component, { api, params: { eventId: EVENT_ID } });
}

describe('Events', () => {
  afterEach(() => jest.restoreAllMocks());

  it('filters by type and region', async () => {
    const api = new FakeApi().on('GET /events', createPage([]));
    await renderScreen(EventsScreen, { api });
    await press('Workshop', 'checkbox');
    await press('All regions');
    await press('Arava', 'radio');
    expect(api.getRequests('GET /events').at(-1).params).toEqual({
      type: 'workshop',
      region: 'arava',
    });
  });

  it('lists a multi-day event of a later page under its middle day', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-02T10:00:00Z'));
    const clinic = createEvent({ id: 'clinic', title: 'Clinic', endsAt: '2099-01-14T10:00:00Z' });
    const api = new FakeApi().on('GET /events', ({ params }) =>
      params.cursor ? createPage([createEvent()]) : createPage([clinic], 'next'),
    );
    await renderScreen(EventsScreen, { api });
    await press('Calendar', 'tab');
    fireEvent.press(await screen.findByLabelText('Thursday, 15 January, one event'));
    expect(screen.getByText('Winter cup')).toBeOnTheScreen();
    expect(screen.queryByText('Clinic')).toBeNull();
  });

  it('shows no days of a month that failed to load', async () => {
    const api = new FakeApi().on('GET /events', replyWithError(422, 'invalid_input'));
    await renderScreen(EventsScreen, { api });
    await press('Calendar', 'tab');
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeOnTheScreen();
    expect(screen.queryByText('15')).toBeNull();
  });
});

describe('EventDetail', () => {
  it('navigates to the venue from its row', async () => {
    const { device } = await renderEvent(EventDetailScreen, { lat: 32.4, lng: 34.9 });
    await press(/^Hefer arena/);
    await press('Waze');
    expect(device.links.openedUrls).toEqual(['https://waze.com/ul?ll=32.4,34.9&navigate=yes']);
  });

  it('counts interest marked offline', async () => {
    const app = await renderEvent(EventDetailScreen);
    await act(async () => app.setOnline(false));
    await press('Interested');
    expect(screen.getByText('5 riders are interested')).toBeOnTheScreen();
  });

  it('sends interest marked offline on reconnecting', async () => {
    const app = await renderEvent(EventDetailScreen);
    await act(async () => app.setOnline(false));
    await press('Interested');
    await act(async () => app.setOnline(true));
    await act(flushPromises);
    expect(app.api.getRequests(INTEREST_ROUTE).map(({ body }) => body)).toEqual([
      { isInterested: true },
    ]);
  });

  it('adds the event to the device calendar', async () => {
    const { device } = await renderEvent(EventDetailScreen);
    await press('Add to calendar');
    expect(device.calendar.entries).toEqual([
      {
        title: 'Winter cup',
        startsAt: new Date('2099-01-14T06:00:00Z'),
        endsAt: new Date('2099-01-16T15:00:00Z'),
        location: 'Hefer arena',
        notes: `Bring a passport\ndahara://events/${EVENT_ID}`,
      },
    ]);
  });

  it('reports a calendar that refuses', async () => {
    const { device } = await renderEvent(EventDetailScreen);
    device.calendar.addEvent = () => Promise.reject(new Error('Permission denied'));
    await press('Add to calendar');
    expect(screen.getByText(/The calendar did not open/)).toBeOnTheScreen();
  });

  it('offers no link to a draft', async () => {
    await renderEvent(EventDetailScreen, { publishedAt: null });
    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('offers no interest button for an event that has ended', async () => {
    await renderEvent(EventDetailScreen, {
      startsAt: '2020-01-01T08:00:00Z',
      endsAt: '2020-01-01T10:00:00Z',
    });
    expect(screen.getByText('Ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Interested' })).toBeNull();
  });
});

describe('EventForm', () => {
  it('saves the times of an unchanged event as they were', async () => {
    const { api } = await renderEvent(EventFormScreen);
    await press('Save');
    expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
      startsAt: '2099-01-14T06:00:00.000Z',
      endsAt: '2099-01-16T15:00:00.000Z',
    });
  });

  it('refuses an end before the start', async () => {
    const { api } = await renderEvent(EventFormScreen, { endsAt: '2099-01-14T10:00:00Z' });
    await press('End time: 12:00');
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2099, 0, 14, 7));
    await press('Save');
    expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
    expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
  });
});
