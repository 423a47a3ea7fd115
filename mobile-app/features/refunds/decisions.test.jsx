// How a request's detail explains its lines, its history and its wait.
import { addDays } from '@beneficiary/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { setClock } from '../../testing/clock';
import { makeRefund, today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { failWith, server } from '../../testing/standIn';
import { enterState } from '../../testing/standInRefunds';
import { button, heading } from '../../testing/wizard';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 0,
}));

const DAY_MS = 86_400_000;
const line = (careTypeCode, claimedCents, quantity = 1) => ({ careTypeCode, claimedCents, quantity });
const steps = () => screen.getAllByRole('listitem').map(({ props }) => props['aria-label']);
const expectLine = (...parts) => expect(screen.getByLabelText(parts.join(', '))).toBeVisible();
const expectText = (text) => expect(screen.getByText(text)).toBeVisible();

async function open(refund) {
  server.refunds = [refund];
  const user = await launchApp({ at: 'RefundDetail', params: { id: refund.id } });
  await heading('Progress');
  return user;
}

describe('the lines', () => {
  test('each say what was claimed and refunded, and whether the rate or the cap decided', async () => {
    await open(makeRefund({ state: 'paid', lineItems: [line('PHY', 35000, 10), line('LAB', 2000)] }));
    expectLine(
      'Physiotherapy session, 10 acts, €350.00 claimed, Refund €120.00',
      'The cap decides: 70% of €350.00 is €245.00, but the most is €12.00 for each of the 10 acts.',
    );
    expectLine('Laboratory tests, 1 act, €20.00 claimed, Refund €15.00', 'The rate decides: 75% of €20.00.');
    expectText('€235.00');
  });

  test('say how many acts a limit left room for', async () => {
    await open(makeRefund({ state: 'approved', lineItems: [line('DEN-SC', 6000, 3), line('DEN-SC', 2000)] }));
    expectText('2 of 3 acts refunded · €60.00 claimed');
    expectText(/^The limit decides: this care type has room for 2 of the 3 acts, at 80%/);
    expectLine(
      'Dental scaling, 1 act, not refunded, €20.00 claimed, Refund €0.00',
      'The limit decides: the acts allowed for this care type are used up.',
    );
  });

  test("give the formula's figure where the money left decided", async () => {
    await open(makeRefund({ state: 'approved', lineItems: [line('OPT', 15000), line('OPT', 15000)] }));
    expectText(/^The limit decides: only €60.00 .* the refund would be €120.00\.$/);
  });

  test('give no reason where none was recorded', async () => {
    await open(makeRefund({ state: 'paid', source: 'import', amountRefundedCents: 1750 }));
    expectLine('General practice consultation, 1 act, €30.00 claimed, Refund €17.50');
    expect(screen.queryByText(/decide|caps and limits/)).toBeNull();
  });

  test('say why the scheme paid less, also once it is paid', async () => {
    const refund = makeRefund({ state: 'under_review' });
    enterState(refund, 'approved', { amountRefundedCents: 1200, message: 'Your insurer paid the rest.' });
    enterState(refund, 'paid');
    await open(refund);
    expectText(/decided on less than the €20.00/);
    expectText("The scheme's reason");
    expect(screen.getAllByText('Your insurer paid the rest.')).not.toEqual([]);
  });

  test('mark the one that the scheme changed, beside what was claimed', async () => {
    const claimedLineItems = [line('LAB', 2000), line('CON-SP', 4500)];
    const lineItems = [line('LAB', 2000), line('CON-GP', 4000)];
    await open(makeRefund({ state: 'approved', lineItems, claimedLineItems }));
    expect(screen.getAllByLabelText(/Changed by the scheme/).map(({ props }) => props['aria-label'])).toEqual(
      [expect.stringMatching(/^General practice consultation, /)],
    );
    expectText('Specialist consultation · 1 act · €45.00');
    expect(screen.queryByText('Out of pocket')).toBeNull();
  });
});

describe('the timeline', () => {
  test('shows a resumed review, a correction, a returned transfer and a changed account', async () => {
    const refund = makeRefund({ state: 'awaiting_documents' });
    enterState(refund, 'under_review', { message: 'It came by post.' });
    enterState(refund, 'approved');
    const lineItems = [{ ...refund.lineItems[0], refundedCents: 1500 }];
    enterState(refund, 'approved', { event: 'corrected', message: 'Misread.', lineItems });
    enterState(refund, 'approved', { event: 'transfer_returned' });
    enterState(refund, 'approved', { event: 'account_changed', message: 'As you asked.' });
    enterState(refund, 'paid');
    await open(refund);
    expect(steps().slice(3)).toEqual(
      [
        /^Review resumed by the scheme, .*, It came by post\.$/,
        /^Approved, €20.00, /,
        /^Approval corrected, €15.00, .*, Misread\.$/,
        /^Transfer returned by the bank, \d/,
        /^Bank account changed, .*, As you asked\.$/,
        /^Paid, €15.00, /,
      ].map((step) => expect.stringMatching(step)),
    );
  });

  test('after a returned transfer, promises no payment and no date', async () => {
    server.waits = { payment: 600 };
    const refund = makeRefund({ state: 'approved' });
    enterState(refund, 'approved', { event: 'transfer_returned' });
    await open(refund);
    expectText(/^The bank returned the transfer/);
    expect(screen.queryByText(/likely|pays it by bank transfer/)).toBeNull();
  });

  test('shows a rejection that was made resendable, with both messages', async () => {
    const refund = makeRefund({ state: 'rejected', rejectionReason: 'Not legible.' });
    enterState(refund, 'rejected', { event: 'made_resendable', message: 'Try a photo.', resendable: true });
    await open(refund);
    expect(steps().at(-1)).toMatch(/^May be sent again, /);
    ['Not legible.', 'Try a photo.', 'Send again'].forEach(expectText);
  });

  test('keeps saying what is missing after a change of account', async () => {
    const refund = makeRefund({ state: 'under_review' });
    enterState(refund, 'awaiting_documents', { message: 'The prescription.' });
    enterState(refund, 'awaiting_documents', { event: 'account_confirmed', message: 'By telephone.' });
    await open(refund);
    expectText('The prescription.');
    expect(steps()).toContainEqual(expect.stringMatching(/^Bank account confirmed, .*, By telephone\.$/));
    expect(steps().join()).not.toContain('The prescription.');
  });
});

describe('the expected date', () => {
  const expecting = (outcome, days) =>
    makeRefund({
      state: outcome === 'paid' ? 'approved' : 'submitted',
      expected: { outcome, by: addDays(today(), days) },
    });

  test.each([
    ['decided', 0, /^Decision likely by \d/],
    ['paid', 5, /^Payment likely by \d/],
    ['decided', -1, /^Taking longer than usual: a decision was likely by \d/],
  ])('to be %s in %i days', async (outcome, days, text) => {
    await open(expecting(outcome, days));
    expectText(text);
    expectText(/four in five .* within that time\.$/);
  });

  test('is not there with too little history', async () => {
    await open(makeRefund());
    expect(screen.queryByText(/likely|four in five/)).toBeNull();
  });

  test('that has passed since the phone last asked does not call the request late', async () => {
    await open(expecting('decided', 2));
    const startedAt = Date.now();
    const user = await restartApp(() => {
      failWith('timeout');
      setClock(startedAt + 4 * DAY_MS);
    });
    await setOffline();
    await user.press(await button('Saved refunds and limits'));
    await user.press(await button(/^Submitted, /));
    expect(await screen.findByText(/^A decision was likely by \d/)).toBeVisible();
    expectText(/last checked on \d.*may have moved on/);
    setClock(startedAt);
  });
});

describe('contacting the scheme', () => {
  test('quotes the reference, and keeps an address from adding to the e-mail', async () => {
    server.contacts.push(
      { id: 'C2', kind: 'email', label: 'Refunds desk', value: 'desk?bcc=x&y@example.org', hours: null },
      { id: 'C3', kind: 'counter', label: 'Head office', value: 'Rua do Exemplo 2', hours: null },
    );
    const user = await open(makeRefund({ reference: 'R1042-79' }));
    await user.press(await button('Contact the scheme'));
    expectText(/^Quote the reference R1042-79/);
    await user.press(await button(/Help line/));
    expect(openURL).toHaveBeenLastCalledWith('tel:210000000');
    await user.press(await button(/Refunds desk/));
    expect(openURL).toHaveBeenLastCalledWith(
      'mailto:desk%3Fbcc%3Dx%26y@example.org?subject=Refund%20request%20R1042-79',
    );
    expect(screen.queryByText('Head office')).toBeNull();
  });

  test('is not offered where the scheme lists no way to', async () => {
    server.contacts = [];
    await open(makeRefund());
    await waitFor(() => expect(screen.queryAllByText('Contact the scheme')).toHaveLength(0));
  });
});
