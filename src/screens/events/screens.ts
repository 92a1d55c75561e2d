import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type EventsParams = { Events: undefined; EventDetail: { eventId: string } };

export const eventsScreens: ScreenDefinitions<EventsParams> = {};
