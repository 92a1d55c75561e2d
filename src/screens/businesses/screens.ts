import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type BusinessesParams = { Businesses: undefined; BusinessDetail: { businessId: string } };

export const businessesScreens: ScreenDefinitions<BusinessesParams> = {};
