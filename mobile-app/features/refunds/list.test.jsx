import { addDays, earliestCareDate, SENT_STATES } from '@beneficiary/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { INES, JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { failWith, server, standIn } from '../../testing/standIn';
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

describe('Home', () => {
  test('asks for the cards and the movements in one round', async () => {
    neverAnswer(standIn.getHousehold);
    await launchApp();
    expect(await screen.findByText('No refund activity yet')).toBeVisible();
    expect(standIn.getHousehold).toHaveBeenCalledTimes(1);
  });

  test("lists the family's five latest movements, each opening its request", async () => {
    server.refunds = [makeRefund({ beneficiaryId: INES.id, careTypeCode: 'LAB' }), ...manyRefunds(6)];
    const user = await launchApp();
    expect(await screen.findAllByRole('button', { name: /^Submitted, / })).toHaveLength(5);
    await user.press(await button(/^Submitted, Laboratory tests, Inês Conceição Exemplo, €30.00, /));
    expect(await screen.findByRole('heading', { name: 'Laboratory tests' })).toBeVisible();
  });
});

describe('the list', () => {
  test('says member, date, amount and state in each row, and has a chip for each state', async () => {
    server.refunds = SENT_STATES.map((state) => makeRefund({ state, careDate: '2026-03-09' }));
    await launchApp({ at: 'Refunds' });
    expect(await chip('All')).toBeChecked();
    for (const state of ['Submitted', 'Under review', 'Awaiting documents', 'Approved', 'Paid', 'Rejected']) {
      expect(await chip(state)).not.toBeChecked();
      expect(
        await button(`General practice consultation, João Exemplo, 9 Mar 2026, €30.00, ${state}`),
      ).toBeEnabled();
    }
    expect(screen.queryByRole('radio', { name: 'Draft' })).toBeNull();
    expect(await button('New refund')).toBeEnabled();
  });

  test('filters at once from what the phone knows', async () => {
    server.refunds = [makeRefund({ state: 'paid' }), makeRefund({ state: 'rejected' })];
    const user = await launchApp({ at: 'Refunds' });
    await expectRows(/Paid$/, /Rejected$/);
    neverAnswer(standIn.listRefunds);

    await user.press(await chip('Paid'));
    await expectRows(/Paid$/);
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
    await expectRows(/Paid$/);
    const user = await restartApp(() => failWith('timeout'));
    await setOffline();
    await user.press(await screen.findByRole('tab', { name: 'Refunds' }));
    await expectRows(/Paid$/);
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

  test('mounts a bounded number of rows with 2,000 requests', async () => {
    const refunds = manyRefunds(2000).map((refund, index) => ({ ...refund, amountClaimedCents: index + 1 }));
    standIn.listRefunds.mockResolvedValue({ items: refunds, next: null });
    await launchApp({ at: 'Refunds' });
    await waitFor(() => expect(list().data).toHaveLength(2000));
    expect(rows().length).toBeGreaterThan(0);
    expect(rows().length).toBeLessThan(60);
  });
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
