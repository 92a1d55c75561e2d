import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import HazardDetailScreen from './HazardDetailScreen';
import MyReportsScreen from './MyReportsScreen';
import ReportHazardScreen from './ReportHazardScreen';

export type HazardsParams = {
  /** `reportId` edits a report that the server refused. */
  ReportHazard: { reportId: string } | undefined;
  MyReports: undefined;
  HazardDetail: { reportId: string };
};

export const hazardsScreens: ScreenDefinitions<HazardsParams> = {
  ReportHazard: { getComponent: () => ReportHazardScreen },
  MyReports: { getComponent: () => MyReportsScreen },
  HazardDetail: { getComponent: () => HazardDetailScreen, path: 'hazards/:reportId' },
};
