import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createPage, ME } from '../../../dev/testing/startRuntime';
import EditorAccountScreen from './accounts/EditorAccountScreen';
import EditorCaseScreen from './content/EditorCaseScreen';
import EditorClaimsScreen from './EditorClaimsScreen';
import EditorRow from './EditorRow';
import AuthorityAddressScreen from './reports/AuthorityAddressScreen';
import ReportDecisionScreen from './reports/ReportDecisionScreen';

const CREATED_AT = '2027-01-02T00:00:00Z';
const USER = { id: 'user-2', displayName: 'Yoav', avatarUrl: null };

function getBodies(api, route) {
  return api.getRequests(route).map(({ body }) => body);
}

describe('the row of the Me tab', () => {
  it('sums the waiting items for an editor', async () => {
    const counts = { reportCount: 3, caseCount: 2, claimCount: 1 };

    await renderScreen(EditorRow, {
      me: { ...ME, isEditor: true },
      api: new FakeApi().on('GET /editor/counts', counts),
    });

    expect(await screen.findByText('6 items are waiting')).toBeOnTheScreen();
  });

  it('is absent for a rider', async () => {
    await renderScreen(EditorRow);

    expect(screen.queryByText('Editor tools')).toBeNull();
  });
});

describe('a flagged item', () => {
  const DECISION_ROUTE = 'PUT /editor/cases/case-1/visibility';

  function renderCase(decisionResponse = {}) {
    const api = new FakeApi().on(DECISION_ROUTE, decisionResponse).on('GET /editor/cases/case-1', {
      id: 'case-1',
      targetType: 'ad',
      status: 'pending',
      hiddenReason: 'fraud',
      reasons: ['spam', 'fraud', 'fraud'],
      title: 'Champion horse',
      text: '',
      mediaUrls: [],
      author: USER,
    });
    return renderScreen(EditorCaseScreen, { api, params: { caseId: 'case-1' } });
  }

  it('stays hidden for the reason that riders gave', async () => {
    const { api } = await renderCase();

    await press('Keep hidden');
    await press('Confirm hiding');

    expect(getBodies(api, DECISION_ROUTE)).toEqual([{ hiddenReason: 'fraud' }]);
  });

  it('is not restored when the confirmation is cancelled', async () => {
    const { api } = await renderCase();

    await press('Restore');
    await press('Cancel');

    expect(getBodies(api, DECISION_ROUTE)).toEqual([]);
  });

  async function restoreWithoutPermission() {
    const app = await renderCase(replyWithError(403, 'editor_required'));
    await press('Restore');
    await press('Approve item');
    return app;
  }

  it('shows why a decision failed', async () => {
    await restoreWithoutPermission();

    expect(screen.getByText('Only editors can do this.')).toBeOnTheScreen();
  });

  it('stays open when a decision fails', async () => {
    const { hasGoneBack } = await restoreWithoutPermission();

    expect(hasGoneBack()).toBe(false);
  });
});

it('rejects a hazard report with a note', async () => {
  const route = 'PUT /editor/hazard-reports/report-1/status';
  const params = { reportId: 'report-1', status: 'rejected' };
  const { api } = await renderScreen(ReportDecisionScreen, {
    params,
    api: new FakeApi().on(route, {}),
  });

  fireEvent.changeText(screen.getByLabelText('Note'), 'Private land');
  await press('Confirm');

  expect(getBodies(api, route)).toEqual([{ status: 'rejected', note: 'Private land' }]);
});

it('approves a claim after a confirmation', async () => {
  const claim = {
    id: 'claim-1',
    createdAt: CREATED_AT,
    businessName: 'Ridge Farm',
    businessType: 'boarding',
    businessPhone: '+972502345678',
    claimant: USER,
  };
  const api = new FakeApi()
    .on('GET /editor/claims', createPage([claim]))
    .on('POST /editor/claims/claim-1/approve', {});
  await renderScreen(EditorClaimsScreen, { api });

  await press('Approve');
  await press('Approve the claim');

  expect(api.getRequests('POST /editor/claims/claim-1/approve')).toHaveLength(1);
});

it.each([
  [' moked@example.com ', [{ email: 'moked@example.com' }]],
  ['', [{ email: null }]],
  ['moked', []],
])('saves the authority address %j as %j', async (text, expectedBodies) => {
  const route = 'PUT /editor/authorities/parks/address';
  const authority = { id: 'parks', nameEn: 'Parks', email: 'old@example.com' };
  const api = new FakeApi().on('GET /editor/authorities/parks', authority).on(route, {});
  await renderScreen(AuthorityAddressScreen, { api, params: { code: 'parks' } });

  fireEvent.changeText(screen.getByLabelText('E-mail address for reports'), text);
  await press('Save');

  expect(getBodies(api, route)).toEqual(expectedBodies);
});

it("offers no suspension of the editor's own account", async () => {
  const api = new FakeApi().on(`GET /editor/accounts/${ME.id}`, { ...ME, suspendedAt: null });

  await renderScreen(EditorAccountScreen, { api, params: { userId: ME.id } });

  expect(screen.getByText('You cannot suspend your own account.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Suspend account' })).toBeNull();
});

it('does not navigate when a decision is answered after the editor has left', async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  const { navigations } = await renderScreen(ReportDecisionScreen, {
    params: { reportId: 'report-1', status: 'resolved' },
    api: new FakeApi().on('PUT /editor/hazard-reports/report-1/status', () => response),
  });
  await press('Confirm');
  await press('Back');

  sendResponse({});
  await screen.findByText('Marked as resolved');

  expect(navigations).toEqual([]);
});
