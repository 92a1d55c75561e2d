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
  EditorDashboard: { getComponent: () => EditorDashboardScreen, needsConnection: true },
  EditorReports: { getComponent: () => EditorReportsScreen, needsConnection: true },
  EditorReport: { getComponent: () => EditorReportScreen, needsConnection: true },
  ReportDecision: { getComponent: () => ReportDecisionScreen, needsConnection: true },
  AssignAuthority: { getComponent: () => AssignAuthorityScreen, needsConnection: true },
  EditorAuthorities: { getComponent: () => EditorAuthoritiesScreen, needsConnection: true },
  AuthorityAddress: { getComponent: () => AuthorityAddressScreen, needsConnection: true },
  EditorCases: { getComponent: () => EditorCasesScreen, needsConnection: true },
  EditorCase: { getComponent: () => EditorCaseScreen, needsConnection: true },
  EditorAds: { getComponent: () => EditorAdsScreen, needsConnection: true },
  EditorAd: { getComponent: () => EditorAdScreen, needsConnection: true },
  EditorClaims: { getComponent: () => EditorClaimsScreen, needsConnection: true },
  EditorAccounts: { getComponent: () => EditorAccountsScreen, needsConnection: true },
  EditorAccount: { getComponent: () => EditorAccountScreen, needsConnection: true },
  EditorLog: { getComponent: () => EditorLogScreen, needsConnection: true },
};
