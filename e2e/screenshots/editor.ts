import { DETAIL_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

async function getFirstId({ api }: SceneContext, path: string): Promise<string> {
  return (await api.get(`/editor/${path}`)).items[0].id;
}

async function openCase(context: SceneContext, status = 'pending') {
  const caseId = await getFirstId(context, `cases?status=${status}`);
  await context.app.navigate('EditorCase', { caseId });
}

async function openAccount(context: SceneContext, query: string) {
  const userId = await getFirstId(context, `accounts?${query}`);
  await context.app.navigate('EditorAccount', { userId });
}

async function openWithReport(context: SceneContext, screen: string, params = {}) {
  const reportId = await getFirstId(context, 'hazard-reports');
  await context.app.navigate(screen, { reportId, ...params });
}

const editorScenes: Scene[] = [
  { name: 'me-row', open: ({ app }) => app.navigate('Me') },
  { name: 'dashboard', states: DETAIL_STATES, open: ({ app }) => app.navigate('EditorDashboard') },
  { name: 'reports', states: LIST_STATES, open: ({ app }) => app.navigate('EditorReports') },
  {
    name: 'report',
    states: ['loaded', 'scrolled'],
    open: (context) => openWithReport(context, 'EditorReport'),
  },
  {
    name: 'report-rejection',
    open: (context) => openWithReport(context, 'ReportDecision', { status: 'rejected' }),
  },
  { name: 'assignment', open: (context) => openWithReport(context, 'AssignAuthority') },
  { name: 'cases', states: ['loaded', 'empty'], open: ({ app }) => app.navigate('EditorCases') },
  { name: 'case', states: ['loaded', 'scrolled'], open: openCase },
  { name: 'hidden-case', open: (context) => openCase(context, 'hidden') },
  {
    name: 'hiding-reason',
    open: async (context) => {
      await openCase(context);
      await context.pressKey('editor.review.keepHidden');
    },
  },
  {
    name: 'restore-confirmation',
    open: async (context) => {
      await openCase(context);
      await context.pressKey('editor.review.restore');
    },
  },
  { name: 'ads', states: ['loaded', 'empty'], open: ({ app }) => app.navigate('EditorAds') },
  {
    name: 'ad',
    open: async (context) =>
      context.app.navigate('EditorAd', { adId: await getFirstId(context, 'ads') }),
  },
  { name: 'claims', states: ['loaded', 'empty'], open: ({ app }) => app.navigate('EditorClaims') },
  {
    name: 'claim-confirmation',
    open: async ({ app, pressKey }) => {
      await app.navigate('EditorClaims');
      await pressKey('editor.claims.approve.action');
    },
  },
  { name: 'authorities', open: ({ app }) => app.navigate('EditorAuthorities') },
  { name: 'address', open: ({ app }) => app.navigate('AuthorityAddress', { code: 'parks' }) },
  { name: 'accounts', open: ({ app }) => app.navigate('EditorAccounts') },
  { name: 'account', open: (context) => openAccount(context, 'q=yoav@example.com') },
  {
    name: 'suspension-confirmation',
    open: async (context) => {
      await openAccount(context, 'q=yoav@example.com');
      await context.pressKey('editor.accounts.suspend.action');
    },
  },
  { name: 'suspended-account', open: (context) => openAccount(context, 'onlySuspended=true') },
  { name: 'log', states: ['loaded', 'empty'], open: ({ app }) => app.navigate('EditorLog') },
];

export const scenes = editorScenes.map<Scene>((scene) => ({
  ...scene,
  account: 'editor@example.com',
}));
