import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import BusinessDetailScreen from './BusinessDetailScreen';
import BusinessesScreen from './BusinessesScreen';
import BusinessFormScreen from './BusinessFormScreen';
import ClaimBusinessScreen from './ClaimBusinessScreen';
import MyBusinessesScreen from './MyBusinessesScreen';

export type BusinessesParams = {
  Businesses: undefined;
  BusinessDetail: { businessId: string };
  BusinessForm: { businessId: string } | undefined;
  ClaimBusiness: { businessId: string };
  MyBusinesses: undefined;
};

export const businessesScreens: ScreenDefinitions<BusinessesParams> = {
  Businesses: { getComponent: () => BusinessesScreen },
  BusinessDetail: { getComponent: () => BusinessDetailScreen, path: 'businesses/:businessId' },
  BusinessForm: { getComponent: () => BusinessFormScreen },
  ClaimBusiness: { getComponent: () => ClaimBusinessScreen, needsConnection: true },
  MyBusinesses: { getComponent: () => MyBusinessesScreen },
};
