import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import EditRouteScreen from './EditRouteScreen';
import ImportGpxScreen from './ImportGpxScreen';
import PublishRouteScreen from './PublishRouteScreen';
import RouteDetailScreen from './RouteDetailScreen';

export type RoutesParams = {
  RouteDetail: { routeId: string };
  EditRoute: { routeId: string };
  PublishRoute: { tripId: string };
  ImportGpx: undefined;
};

export const routesScreens: ScreenDefinitions<RoutesParams> = {
  RouteDetail: { getComponent: () => RouteDetailScreen, path: 'routes/:routeId' },
  EditRoute: { getComponent: () => EditRouteScreen },
  PublishRoute: { getComponent: () => PublishRouteScreen },
  ImportGpx: { getComponent: () => ImportGpxScreen },
};
