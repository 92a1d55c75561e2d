import type { ReportStatusUpdate } from '../../api/generated/endpoints';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import EditorAccountScreen from './accounts/EditorAccountScreen';
import EditorAccountsScreen from './accounts/EditorAccountsScreen';
import EditorAdScreen from './content/EditorAdScreen';
import EditorAdsScreen from './content/EditorAdsScreen';
import EditorCaseScreen from './content/EditorCaseScreen';
import EditorCasesScreen from './content/EditorCasesScreen';
import EditorClaimsScreen from './EditorClaimsScreen';
import EditorDashboardScreen from './EditorDashboardScreen';
import EditorLogScreen from './EditorLogScreen';
import AssignAuthorityScreen from './reports/AssignAuthorityScreen';
import AuthorityAddressScreen from './reports/AuthorityAddressScreen';
import EditorAuthoritiesScreen from './reports/EditorAuthoritiesScreen';
import EditorReportScreen from './reports/EditorReportScreen';
import EditorReportsScreen from './reports/EditorReportsScreen';
import ReportDecisionScreen from './reports/ReportDecisionScreen';

export type EditorParams = {
  EditorDashboard: undefined;
  EditorReports: undefined;
  EditorReport: { reportId: string };
  ReportDecision: { reportId: string; status: ReportStatusUpdate['status'] };
  AssignAuthority: { reportId: string };
  EditorAuthorities: undefined;
  AuthorityAddress: { code: string };
  EditorCases: undefined;
  EditorCase: { caseId: string };
  EditorAds: undefined;
  EditorAd: { adId: string };
  EditorClaims: undefined;
  EditorAccounts: undefined;
  EditorAccount: { userId: string };
  EditorLog: undefined;
};

export const editorScreens: ScreenDefinitions<EditorParams> = {
  EditorDashboard: { getComponent: () => EditorDashboardScreen },
  EditorReports: { getComponent: () => EditorReportsScreen },
  EditorReport: { getComponent: () => EditorReportScreen },
  ReportDecision: { getComponent: () => ReportDecisionScreen },
  AssignAuthority: { getComponent: () => AssignAuthorityScreen },
  EditorAuthorities: { getComponent: () => EditorAuthoritiesScreen },
  AuthorityAddress: { getComponent: () => AuthorityAddressScreen },
  EditorCases: { getComponent: () => EditorCasesScreen },
  EditorCase: { getComponent: () => EditorCaseScreen },
  EditorAds: { getComponent: () => EditorAdsScreen },
  EditorAd: { getComponent: () => EditorAdScreen },
  EditorClaims: { getComponent: () => EditorClaimsScreen },
  EditorAccounts: { getComponent: () => EditorAccountsScreen },
  EditorAccount: { getComponent: () => EditorAccountScreen },
  EditorLog: { getComponent: () => EditorLogScreen },
};
