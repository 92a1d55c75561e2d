import { boardsScreens } from '../screens/boards/screens';
import { businessesScreens } from '../screens/businesses/screens';
import { chatScreens } from '../screens/chat/screens';
import { communityScreens } from '../screens/community/screens';
import { companionScreens } from '../screens/companion/screens';
import { distressScreens } from '../screens/distress/screens';
import { editorScreens } from '../screens/editor/screens';
import { eventsScreens } from '../screens/events/screens';
import { hazardsScreens } from '../screens/hazards/screens';
import { homeScreens } from '../screens/home/screens';
import { magazineScreens } from '../screens/magazine/screens';
import { meScreens } from '../screens/me/screens';
import { routesScreens } from '../screens/routes/screens';
import { stableScreens } from '../screens/stable/screens';
import { tripsScreens } from '../screens/trips/screens';

export const SIGNED_IN_SCREENS = {
  ...boardsScreens,
  ...businessesScreens,
  ...chatScreens,
  ...communityScreens,
  ...companionScreens,
  ...distressScreens,
  ...editorScreens,
  ...eventsScreens,
  ...hazardsScreens,
  ...homeScreens,
  ...magazineScreens,
  ...meScreens,
  ...routesScreens,
  ...stableScreens,
  ...tripsScreens,
};
