import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import EditorEventsScreen from './editor/EditorEventsScreen';
import EventFormScreen from './editor/EventFormScreen';
import EventDetailScreen from './EventDetailScreen';
import EventsScreen from './EventsScreen';

export type EventsParams = {
  Events: undefined;
  EventDetail: { eventId: string };
  EditorEvents: undefined;
  EventForm: { eventId: string } | undefined;
};

export const eventsScreens: ScreenDefinitions<EventsParams> = {
  Events: { getComponent: () => EventsScreen, path: 'events' },
  EventDetail: { getComponent: () => EventDetailScreen, path: 'events/:eventId' },
  EditorEvents: { getComponent: () => EditorEventsScreen, needsConnection: true },
  EventForm: { getComponent: () => EventFormScreen, needsConnection: true },
};
