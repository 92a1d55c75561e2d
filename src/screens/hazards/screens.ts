import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type HazardsParams = {
  ReportHazard: undefined;
  MyReports: undefined;
  HazardDetail: { reportId: string };
};

export const hazardsScreens: ScreenDefinitions<HazardsParams> = {};
