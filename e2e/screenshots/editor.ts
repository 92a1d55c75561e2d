import { DETAIL_STATES, LIST_STATES } from './harness/scene';
import type { Scene, SceneContext } from './harness/scene';

/** For a screen that is never empty. */
const QUERY_STATES = ['loaded', 'offline', 'loading', 'failed'] as const;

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
    states: DETAIL_STATES,
    open: (context) => openWithReport(context, 'EditorReport'),
  },
  {
    name: 'report-rejection',
    open: (context) => openWithReport(context, 'ReportDecision', { status: 'rejected' }),
  },
  {
    name: 'report-resolution',
    open: (context) => openWithReport(context, 'ReportDecision', { status: 'resolved' }),
  },
  {
    name: 'report-forwarding',
    open: (context) => openWithReport(context, 'ReportDecision', { status: 'forwarded' }),
  },
  {
    name: 'assignment-confirmation',
    open: async (context) => {
      await openWithReport(context, 'AssignAuthority');
      await context.app.press(/parks@example\.com/);
    },
  },
  {
    name: 'assignment',
    states: QUERY_STATES,
    open: (context) => openWithReport(context, 'AssignAuthority'),
  },
  { name: 'cases', states: LIST_STATES, open: ({ app }) => app.navigate('EditorCases') },
  { name: 'case', states: DETAIL_STATES, open: openCase },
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
  { name: 'ads', states: LIST_STATES, open: ({ app }) => app.navigate('EditorAds') },
  {
    name: 'ad',
    states: DETAIL_STATES,
    open: async (context) =>
      context.app.navigate('EditorAd', { adId: await getFirstId(context, 'ads') }),
  },
  { name: 'claims', states: LIST_STATES, open: ({ app }) => app.navigate('EditorClaims') },
  {
    name: 'claim-confirmation',
    open: async ({ app, pressKey }) => {
      await app.navigate('EditorClaims');
      await pressKey('editor.claims.approve.action');
    },
  },
  {
    name: 'authorities',
    states: QUERY_STATES,
    open: ({ app }) => app.navigate('EditorAuthorities'),
  },
  {
    name: 'address',
    states: QUERY_STATES,
    open: ({ app }) => app.navigate('AuthorityAddress', { code: 'parks' }),
  },
  { name: 'accounts', states: QUERY_STATES, open: ({ app }) => app.navigate('EditorAccounts') },
  {
    name: 'account',
    states: QUERY_STATES,
    open: (context) => openAccount(context, 'q=yoav@example.com'),
  },
  {
    name: 'suspension-confirmation',
    open: async (context) => {
      await openAccount(context, 'q=yoav@example.com');
      await context.pressKey('editor.accounts.suspend.action');
    },
  },
  {
    name: 'no-matching-account',
    open: async ({ app }) => {
      await app.navigate('EditorAccounts');
      await app.page.getByRole('searchbox').fill('zzz');
      await app.getText(await app.translate('editor.noResults')).waitFor();
    },
  },
  { name: 'own-account', open: ({ app, me }) => app.navigate('EditorAccount', { userId: me.id }) },
  { name: 'suspended-account', open: (context) => openAccount(context, 'onlySuspended=true') },
  { name: 'log', states: LIST_STATES, open: ({ app }) => app.navigate('EditorLog') },
];

export const scenes = editorScenes.map<Scene>((scene) => ({
  ...scene,
  account: 'editor@example.com',
}));
