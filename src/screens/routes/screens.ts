import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type RoutesParams = { RouteDetail: { routeId: string }; PublishRoute: { tripId: string } };

export const routesScreens: ScreenDefinitions<RoutesParams> = {};
