// What Home says of the household's requests.
import { addDays, earliestCareDate } from '@beneficiary/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setClock } from '../../testing/clock';
import { INES, makeRefund, today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { aPdf, willPick } from '../../testing/phoneFiles';
import { failWith, server, standIn } from '../../testing/standIn';
import { enterState } from '../../testing/standInRefunds';
import { button, heading, resumeDraft, storeDraft } from '../../testing/wizard';
import { markDraft } from '../drafts';

const CARE = 'General practice consultation, João Exemplo';
const tab = (name) => screen.findByRole('tab', { name });
const manyRefunds = (count, fields) => Array.from({ length: count }, () => makeRefund(fields));
const careDateWith = (daysLeft) => addDays(earliestCareDate(today()), daysLeft);
const aWhileLater = () => setClock(Date.now() + 10_000);

describe('its calls', () => {
  test('are one round, which waits for none of them', async () => {
    const calls = ['getHousehold', 'listMovements', 'listLimits', 'getTariff', 'listRefunds'];
    for (const call of calls) standIn[call].mockImplementation(() => new Promise(() => {}));
    await launchApp();
    await waitFor(() =>
      expect(calls.map((call) => standIn[call].mock.calls.length)).toEqual([1, 1, 1, 1, 2]),
    );
  });

  test('leave out the list, and every request, when nothing has moved', async () => {
    server.refunds = manyRefunds(40);
    await launchApp();
    await screen.findAllByRole('button', { name: /^Submitted, / });
    await restartApp(() => {
      aWhileLater();
      standIn.listRefunds.mockClear();
    });
    await waitFor(() => expect(standIn.listMovements).toHaveBeenCalledTimes(2));
    await screen.findAllByRole('button', { name: /^Submitted, / });
    expect(standIn.listRefunds.mock.calls).toEqual([[{ state: 'awaiting_documents' }]]);
    expect(standIn.getRefund).not.toHaveBeenCalled();
  });
});

describe('the movements', () => {
  test("are the family's five latest, each opening its request", async () => {
    server.refunds = [makeRefund({ beneficiaryId: INES.id, careTypeCode: 'LAB' }), ...manyRefunds(6)];
    const user = await launchApp();
    expect(await screen.findAllByRole('button', { name: /^Submitted, / })).toHaveLength(5);
    await user.press(await button(/^Submitted, Laboratory tests, Inês Conceição Exemplo, €30.00, /));
    expect(await heading('Laboratory tests')).toBeVisible();
  });

  test('name a correction as one, and count the other lines', async () => {
    const lineItems = ['DEN-SC', 'DEN-FI'].map((careTypeCode) => ({ careTypeCode, claimedCents: 4500 }));
    server.refunds = [makeRefund({ state: 'approved', lineItems })];
    enterState(server.refunds[0], 'approved', { event: 'corrected' });
    await launchApp();
    expect(
      await button(/^Approval corrected, Dental scaling and 1 more, João Exemplo, €42.50/),
    ).toBeVisible();
  });
});

describe('what needs the holder', () => {
  test('is nothing for requests under way, a recent draft, or one too old to send', async () => {
    server.refunds = [makeRefund({ state: 'under_review' })];
    await storeDraft();
    await storeDraft({ careDate: careDateWith(-1) });
    await launchApp();
    await button(/^Under review, /);
    expect(screen.queryByText('Needs your attention')).toBeNull();
    expect(await tab('Refunds')).toBeVisible();
  });

  test('is a request awaiting documents however old, until it moves on', async () => {
    const awaiting = makeRefund({ state: 'awaiting_documents', createdAt: '2026-02-01T10:00:00.000Z' });
    server.refunds = [...manyRefunds(35), awaiting];
    const user = await launchApp();
    await tab('Refunds, 1 needs your attention');
    await user.press(await button(`Documents needed, ${CARE}`));
    await button('Add documents');

    enterState(awaiting, 'under_review', { message: 'It came by post.' });
    await user.press(await button('Back'));
    await tab('Refunds');
    expect(screen.queryByText('Needs your attention')).toBeNull();
  });

  test('shows two at first, counts them all, and stays offline', async () => {
    server.refunds = manyRefunds(31, { state: 'awaiting_documents' });
    await storeDraft({ careDate: careDateWith(3) });
    await launchApp();
    await tab('Refunds, 32 need your attention');
    const user = await restartApp(() => failWith('timeout'));
    await setOffline();
    expect(await button(/^Send by \d/)).toBeVisible();
    expect(screen.getAllByText('Documents needed')).toHaveLength(1);
    await user.press(await button('Show all 32'));
    expect(screen.getAllByText('Documents needed')).toHaveLength(31);
  });

  test('is a failed sending, which its draft explains', async () => {
    const { user } = await resumeDraft();
    failWith('5xx', 'uploadDocuments');
    await user.press(await button('Submit'));
    await screen.findByText(/Service unavailable/);
    await user.press(await button(/^Close/));
    expect(await button(`Not sent, ${CARE}`)).toBeVisible();

    await user.press(await tab('Refunds, 1 needs your attention'));
    await button(/Draft, Not sent$/);
    await user.press(await button(/^Details/));
    expect(await screen.findByText('Service unavailable, try again')).toBeVisible();
  });

  test('is an unconfirmed sending, until the server says that it arrived', async () => {
    const draft = await storeDraft();
    await launchApp();
    await setOffline();
    await act(() => markDraft(draft.id, { unconfirmed: true }));
    expect(await button(`Sending not confirmed, ${CARE}`)).toBeVisible();

    const { id, invoiceNumber, files } = draft;
    server.refunds = [makeRefund({ id, invoiceNumber, amountClaimedCents: 4500, documents: files })];
    await setOffline(false);
    await button(/^Submitted, /);
    await tab('Refunds');
  });

  test('says that files were chosen for an answer and not sent, as the detail does', async () => {
    server.refunds = [makeRefund({ state: 'awaiting_documents' })];
    const user = await launchApp();
    await user.press(await button(/^Documents needed/));
    await user.press(await button('Add documents'));
    willPick(aPdf('prescription.pdf'));
    await user.press(await button('Choose a file'));
    await button('Remove prescription.pdf');
    await user.press(await button('Back'));
    expect(await screen.findByText('1 file chosen, not sent')).toBeVisible();
    expect(screen.getByText('prescription.pdf')).toBeVisible();
    await user.press(await button('Back'));
    expect(await button(`Documents needed, ${CARE}, 1 file chosen, not sent`)).toBeVisible();
  });
});
