import { addDays, earliestCareDate, SENT_STATES } from '@beneficiary/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { signOut } from '../../shared/services/session/lifecycle';
import { queryClient } from '../../shared/services/queryCache';
import { setClock } from '../../testing/clock';
import { JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { failWith, server, standIn } from '../../testing/standIn';
import { enterState } from '../../testing/standInRefunds';
import { draftOf, draftRequest, markDraft, openDraft } from '../drafts';

const button = (name) => screen.findByRole('button', { name });
const chip = (name) => screen.findByRole('radio', { name });
const rows = () => screen.queryAllByLabelText(/^General practice consultation, /);
const expectRows = (...labels) =>
  waitFor(() =>
    expect(rows().map(({ props }) => props.accessibilityLabel)).toEqual(
      labels.map((label) => expect.stringMatching(label)),
    ),
  );
const neverAnswer = (call) => call.mockImplementation(() => new Promise(() => {}));
const list = () => screen.UNSAFE_getByType(FlatList).props;
const manyRefunds = (count) => Array.from({ length: count }, () => makeRefund());

async function saveDraft(fields) {
  const filled = { beneficiaryId: JOAO.id, careTypeCode: 'CON-GP', careDate: today(), amountText: '12,85' };
  let id;
  await act(async () => (id = openDraft({ ...filled, touched: true, ...fields })));
  return id;
}

describe('the list', () => {
  test('says member, date, amount and state in each row, and has a chip for each state', async () => {
    server.refunds = SENT_STATES.map((state) => makeRefund({ state, careDate: '2026-03-09' }));
    await launchApp({ at: 'Refunds' });
    expect(await chip('All')).toBeChecked();
    for (const state of ['Submitted', 'Under review', 'Awaiting documents', 'Approved', 'Paid', 'Rejected']) {
      expect(await chip(state)).not.toBeChecked();
      expect(
        await button(
          new RegExp(`^General practice consultation, João Exemplo, 9 Mar 2026, €30.00, ${state}`),
        ),
      ).toBeEnabled();
    }
    expect(screen.queryByRole('radio', { name: 'Draft' })).toBeNull();
    expect(await button('New refund')).toBeEnabled();
  });

  test('filters at once from what the phone knows', async () => {
    server.refunds = [makeRefund({ state: 'paid' }), makeRefund({ state: 'rejected' })];
    const user = await launchApp({ at: 'Refunds' });
    await expectRows(/Paid, Refund €20.00$/, /Rejected$/);
    neverAnswer(standIn.listRefunds);

    await user.press(await chip('Paid'));
    await expectRows(/Paid, Refund €20.00$/);
    await user.press(await chip('Approved'));
    expect(screen.getByText('No requests')).toBeVisible();
  });

  test('does not call a state empty while older pages are unread', async () => {
    server.refunds = [...manyRefunds(30), makeRefund({ state: 'paid' })];
    const user = await launchApp({ at: 'Refunds' });
    await waitFor(() => expect(rows()).not.toEqual([]));
    neverAnswer(standIn.listRefunds);
    await user.press(await chip('Paid'));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.queryByText('No requests')).toBeNull();
  });

  test('refreshes on a pull, and on coming back to it', async () => {
    server.refunds = [makeRefund()];
    const user = await launchApp({ at: 'Refunds' });
    await expectRows(/Submitted$/);
    server.refunds[0].state = 'under_review';
    await act(() => list().refreshControl.props.onRefresh());
    await expectRows(/Under review$/);

    await user.press(screen.getByRole('tab', { name: 'Home' }));
    server.refunds[0].state = 'rejected';
    await user.press(screen.getByRole('tab', { name: 'Refunds' }));
    await expectRows(/Rejected$/);
  });

  test('stays readable offline after a restart, and says how old it is', async () => {
    server.refunds = [makeRefund({ state: 'paid' })];
    await launchApp({ at: 'Refunds' });
    await expectRows(/Paid, Refund €20.00$/);
    const user = await restartApp(() => failWith('timeout'));
    await setOffline();
    await user.press(await screen.findByRole('tab', { name: 'Refunds' }));
    await expectRows(/Paid, Refund €20.00$/);
    expect(screen.getByText(/^Last updated \d+ \w+ 2\d{3}, /)).toBeVisible();
  });

  test('keeps its rows when a page fails, and loads it on a tap', async () => {
    server.refunds = manyRefunds(31);
    const user = await launchApp({ at: 'Refunds' });
    await waitFor(() => expect(list().data).toHaveLength(30));
    failWith('5xx', 'listRefunds');
    await act(async () => void list().onEndReached());
    expect(await screen.findByText('Service unavailable, try again')).toBeVisible();
    expect(list().data).toHaveLength(30);

    failWith(null, 'listRefunds');
    await user.press(await button('Show more'));
    await waitFor(() => expect(list().data).toHaveLength(31));
  });

  test('loads more when its end was reached before it could', async () => {
    server.refunds = manyRefunds(31);
    await launchApp({ at: 'Refunds' });
    await waitFor(() => expect(list().data).toHaveLength(30));
    await setOffline(true);
    await act(async () => void list().onEndReached());
    await setOffline(false);
    await waitFor(() => expect(list().data).toHaveLength(31));
  });

  test('mounts a bounded number of rows with 2,000 requests', async () => {
    const refunds = manyRefunds(2000).map((refund, index) => ({ ...refund, amountClaimedCents: index + 1 }));
    standIn.listRefunds.mockImplementation(async ({ state }) => ({
      items: state ? [] : refunds,
      next: null,
    }));
    await launchApp({ at: 'Refunds' });
    await waitFor(() => expect(list().data).toHaveLength(2000));
    expect(rows().length).toBeGreaterThan(0);
    expect(rows().length).toBeLessThan(60);
  });
});

describe('a row', () => {
  test('names several acts, several lines and a refund of nothing', async () => {
    const line = (careTypeCode) => ({ careTypeCode, claimedCents: 4500 });
    server.refunds = [
      makeRefund({ careTypeCode: 'PHY', quantity: 10, amountClaimedCents: 35000 }),
      makeRefund({ lineItems: ['DEN-SC', 'DEN-FI', 'CON-SP'].map(line) }),
      makeRefund({ state: 'paid', source: 'import', amountRefundedCents: 0 }),
    ];
    await launchApp({ at: 'Refunds' });
    expect(await button(/^Physiotherapy session × 10, .*, €350.00, Submitted$/)).toBeVisible();
    expect(await button(/^Dental scaling and 2 more, .*, €135.00, Submitted$/)).toBeVisible();
    await expectRows(/Paid, Refund €0.00$/);
  });
});

describe('a request has one state everywhere', () => {
  const PARTIAL = /only the requests saved on this phone/;
  const listed = () => list().data.map(({ state }) => state);
  const tab = (name) => screen.findByRole('tab', { name });

  async function loadRows(count) {
    await waitFor(async () => {
      await act(async () => void list().onEndReached());
      expect(list().data).toHaveLength(count);
    });
  }

  test('offline, a chip that was empty agrees with what All has shown since', async () => {
    server.refunds = [makeRefund({ state: 'under_review' })];
    const user = await launchApp({ at: 'Refunds' });
    await user.press(await chip('Rejected'));
    await waitFor(() => expect(standIn.listRefunds).toHaveBeenCalledWith({ state: 'rejected' }));
    enterState(server.refunds[0], 'rejected');
    await user.press(await chip('All'));
    await expectRows(/Rejected$/);

    await setOffline();
    await user.press(await chip('Rejected'));
    await expectRows(/Rejected$/);
    expect(screen.queryByText(PARTIAL)).toBeNull();
    await user.press(await chip('Under review'));
    expect(screen.getByText('No requests')).toBeVisible();
  });

  test('offline, a list that may have more says so, and one with none known is not called empty', async () => {
    const inState = (state, count) => Array.from({ length: count }, () => makeRefund({ state }));
    server.refunds = [...inState('rejected', 2), ...manyRefunds(28), ...inState('rejected', 5)];
    const user = await launchApp({ at: 'Refunds' });
    await waitFor(() => expect(list().data).toHaveLength(30));
    await setOffline();
    await user.press(await chip('Rejected'));
    await expectRows(/Rejected$/, /Rejected$/);
    expect(screen.getByText(PARTIAL)).toBeVisible();
    await user.press(await chip('Paid'));
    expect(screen.getByText('Not saved on this phone')).toBeVisible();

    await setOffline(false);
    await user.press(await chip('Rejected'));
    await waitFor(() => expect(list().data).toHaveLength(7));
    expect(screen.queryByText(PARTIAL)).toBeNull();
  });

  test('past 150 rows, a row follows what its detail learns, with no page fetched again', async () => {
    server.refunds = manyRefunds(181);
    const user = await launchApp({ at: 'Refunds' });
    await loadRows(181);
    enterState(server.refunds[0], 'under_review');
    standIn.listRefunds.mockClear();
    await user.press(rows()[0]);
    await screen.findByText(/is checking your request/);
    await user.press(await button('Back'));
    expect(listed().slice(0, 2)).toEqual(['under_review', 'submitted']);
    expect(standIn.listRefunds.mock.calls.filter(([{ state }]) => !state)).toEqual([]);
  });

  test('offline, the list agrees with the movement that Home has shown', async () => {
    server.refunds = [makeRefund()];
    await launchApp();
    await button(/^Submitted, /);
    const user = await restartApp(() => {
      enterState(server.refunds[0], 'rejected');
      setClock(Date.now() + 10_000);
    });
    await button(/^Rejected, /);
    await waitFor(() => expect(standIn.getRefund).toHaveBeenCalled());
    await setOffline();
    await user.press(await tab('Refunds'));
    await expectRows(/Rejected$/);
  });

  test('a slow reply does not bring an older state back', async () => {
    server.refunds = [makeRefund()];
    const user = await launchApp({ at: 'Refunds' });
    await expectRows(/Submitted$/);
    const outdated = await standIn.listRefunds({});
    enterState(server.refunds[0], 'rejected');
    await user.press(await chip('Rejected'));
    await expectRows(/Rejected$/);
    standIn.listRefunds.mockResolvedValue(outdated);
    await user.press(await chip('All'));
    await act(() => list().refreshControl.props.onRefresh());
    await expectRows(/Rejected$/);
  });

  test('a request that the scheme withdrew leaves every list, whichever page held it', async () => {
    server.refunds = manyRefunds(40);
    const user = await launchApp({ at: 'Refunds' });
    await loadRows(40);
    server.refunds.splice(29, 1);
    await act(() => list().refreshControl.props.onRefresh());
    await waitFor(() => expect(list().data).toHaveLength(39));
    await setOffline();
    await user.press(await chip('Submitted'));
    expect(list().data.map(({ id }) => id)).toEqual(server.refunds.map(({ id }) => id));
  });

  test('a reply that comes after sign-out is not kept', async () => {
    server.refunds = [makeRefund()];
    const reply = await standIn.listRefunds({});
    let arrive;
    standIn.listRefunds.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    await launchApp({ at: 'Refunds' });
    await chip('All');
    await act(signOut);
    await act(async () => arrive(reply));
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('João');
  });
});

test('the filter stays while other tabs are used, until See all clears it', async () => {
  server.refunds = [makeRefund()];
  const user = await launchApp({ at: 'Refunds' });
  const openTab = async (name) => user.press(await screen.findByRole('tab', { name }));
  await user.press(await chip('Paid'));
  await openTab('Home');
  await openTab('Refunds');
  expect(await chip('Paid')).toBeChecked();
  for (const name of ['Paid', 'Rejected']) {
    await user.press(await chip(name));
    await openTab('Home');
    await user.press(await button('See all'));
    expect(await chip('All')).toBeChecked();
  }
});

describe('a draft', () => {
  test('stands at the top of All only, with its last day when that is near', async () => {
    server.refunds = [makeRefund()];
    const user = await launchApp({ at: 'Refunds' });
    await saveDraft({ careDate: addDays(earliestCareDate(today()), 3) });
    await expectRows(/João Exemplo, .*, €12.85, Draft, Send by \d+ /, /Submitted$/);
    await user.press(await chip('Submitted'));
    await expectRows(/Submitted$/);
  });

  test('shows what little it has, and says when its care has grown too old', async () => {
    await launchApp({ at: 'Refunds' });
    await saveDraft({ careTypeCode: null, careDate: null, amountText: 'abc' });
    await saveDraft({ careDate: addDays(earliestCareDate(today()), -1) });
    expect(await button('Unfinished request, João Exemplo, Draft')).toBeEnabled();
    await expectRows(/Draft, The last day to send has passed$/);
  });

  test('opens at the step where it was left, in one tap', async () => {
    const user = await launchApp({ at: 'Refunds' });
    await saveDraft({ step: 'invoice' });
    await user.press(await button(/Draft$/));
    expect(await screen.findByDisplayValue('12,85')).toBeVisible();
  });

  test('is deleted from the list only after a confirmation', async () => {
    const user = await launchApp({ at: 'Refunds' });
    const id = await saveDraft();
    await user.press(await button(/^Delete draft, General practice consultation, João/));
    await user.press(await button('Keep draft'));
    await expectRows(/Draft$/);

    await user.press(await button(/^Delete draft/));
    await user.press(await button('Delete'));
    expect(await screen.findByText('No requests')).toBeVisible();
    expect(draftOf(id)).toBeUndefined();
  });

  test('is deleted from its detail, without asking the server about it', async () => {
    const user = await launchApp({ at: 'Refunds' });
    await saveDraft();
    await user.press(await button(/^Details/));
    expect(await screen.findByText(/has not been sent/)).toBeVisible();
    await user.press(await button('Delete draft'));
    await user.press(await button('Delete'));
    expect(await screen.findByText('No requests')).toBeVisible();
    expect(standIn.getRefund).not.toHaveBeenCalled();
  });

  test('cannot be deleted while not confirmed, and becomes its request once the server says so', async () => {
    await launchApp({ at: 'Refunds' });
    const id = await saveDraft();
    await expectRows(/Draft$/);
    await setOffline();
    await act(() => markDraft(id, { unconfirmed: true }));
    await expectRows(/Not confirmed$/);
    expect(await button(/^Delete draft/)).toBeDisabled();

    server.refunds = [makeRefund(draftRequest(draftOf(id)))];
    await setOffline(false);
    await expectRows(/Submitted$/);
    await waitFor(() => expect(draftOf(id)).toBeUndefined());
  });
});
