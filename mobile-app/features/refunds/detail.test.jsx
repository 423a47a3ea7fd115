import { addDays, earliestCareDate } from '@beneficiary/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { signOut } from '../../shared/services/session/lifecycle';
import { rememberPlace } from '../../shared/services/session/sessionStore';
import { makeRefund, today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { dialogs } from '../../testing/phoneDialogs';
import { aPdf, disk, willPick } from '../../testing/phoneFiles';
import { failWith, server, standIn } from '../../testing/standIn';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const button = (name) => screen.findByRole('button', { name });
const noButton = (name) => expect(screen.queryByRole('button', { name })).toBeNull();
const steps = () => screen.getAllByRole('listitem').map(({ props }) => props['aria-label']);
const entry = (state, day, message = null) => ({ state, at: `2026-03-${day}T12:00:00.000Z`, message });

async function openDetail(fields) {
  server.refunds = [makeRefund(fields)];
  const user = await launchApp({ at: 'RefundDetail', params: { id: server.refunds[0].id } });
  await screen.findByRole('heading', { name: 'Progress' });
  return user;
}

test("opens on the row's data before the server answers", async () => {
  server.refunds = [
    makeRefund({ state: 'rejected', rejectionReason: 'No patient named.', invoiceNumber: 'FT 7' }),
  ];
  standIn.getRefund.mockImplementation(() => new Promise(() => {}));
  const user = await launchApp({ at: 'Refunds' });
  await user.press(await button(/Rejected$/));
  for (const text of ['No patient named.', 'FT 7', server.refunds[0].reference])
    expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByLabelText('General practice consultation, 1 act, €30.00')).toBeVisible();
});

test.each([
  ['submitted', /will review your request/, ['Review', 'Decision', 'Payment, if approved']],
  ['under_review', /is checking your request/, ['Decision', 'Payment, if approved']],
  ['awaiting_documents', /needs something from you/, ['Review', 'Decision', 'Payment, if approved']],
  ['approved', /pays it by bank transfer/, ['Payment']],
  ['paid', /has paid this refund/, []],
  ['rejected', /will not refund/, []],
])('%s says what happens next, and the steps ahead', async (state, next, ahead) => {
  await openDetail({ state });
  expect(screen.getByText(next)).toBeVisible();
  expect(steps().filter((step) => step.endsWith('still to come'))).toEqual(
    ahead.map((step) => `${step}, still to come`),
  );
  expect(screen.queryAllByRole('button', { name: 'Add documents' })).toHaveLength(
    Number(state === 'awaiting_documents'),
  );
  noButton(/Delete|Send again/);
  expect(screen.queryByText('Request sent')).toBeNull();
});

test('a paid request shows its history, the refund and whose account was paid', async () => {
  const timeline = [
    entry('submitted', 10),
    entry('awaiting_documents', 11, 'The prescription.'),
    entry('paid', 12),
  ];
  await openDetail({ state: 'paid', amountRefundedCents: 2000, quantity: 2, timeline });
  expect(steps()).toEqual([
    expect.stringMatching(/^Submitted, 10 Mar 2026, /),
    expect.stringMatching(/^Awaiting documents, 11 Mar 2026, .*, The prescription\.$/),
    expect.stringMatching(/^Paid, €20.00, 12 Mar 2026, /),
  ]);
  for (const text of [
    'Amount refunded',
    '€10.00',
    'Inês Conceição Exemplo',
    'PT50 9999 0001 0000 0000 0016 7',
  ])
    expect(screen.getByText(text)).toBeVisible();
});

test('an imported refund says why it has no files', async () => {
  await openDetail({ state: 'paid', source: 'import', iban: null, amountRefundedCents: 2000 });
  expect(screen.getByText(/settled this refund outside the app/)).toBeVisible();
  expect(screen.getByText('This request has no files in the app.')).toBeVisible();
  expect(screen.queryByText(/IBAN/)).toBeNull();
});

test('an imported refund of nothing shows its amount', async () => {
  await openDetail({ state: 'paid', source: 'import', iban: null, amountRefundedCents: 0 });
  expect(screen.getByText('Amount refunded')).toBeVisible();
  expect(screen.getByLabelText(/^General practice consultation, .*, Refund €0.00$/)).toBeVisible();
});

test('a member who has left the household is still named on their requests', async () => {
  server.refunds = [makeRefund({ state: 'paid' })];
  server.household.members = [server.household.members[0]];
  const user = await launchApp({ at: 'Refunds' });
  await user.press(await button(/^General practice consultation, João Exemplo, .*Paid/));
  await screen.findByRole('heading', { name: 'Progress' });
  expect(screen.getByText('João Exemplo')).toBeVisible();
});

test('the reference is spelled out for a screen reader, and copied with a tap', async () => {
  const user = await openDetail({ reference: 'R1042-79' });
  expect(screen.getByLabelText('Reference, R 1 0 4 2 - 7 9')).toBeVisible();
  await user.press(await button('Copy'));
  expect(setStringAsync).toHaveBeenCalledWith('R1042-79');
  expect(await button('Copied')).toBeVisible();
});

test('a request that does not exist says so', async () => {
  await launchApp({ at: 'RefundDetail', params: { id: makeRefund().id } });
  expect(await screen.findByText('This could not be found.')).toBeVisible();
});

describe('a rejection that may be sent again', () => {
  const resendable = { state: 'rejected', rejectionReason: 'Unreadable.', resendable: true };

  async function sendAgain(user) {
    await user.press(await button('Send again'));
    willPick(aPdf());
    await user.press(await button('Choose a file'));
    await button('Remove invoice.pdf');
    await user.press(await button('Next'));
    await user.press(await button(/^Submit/));
  }

  async function restartAtList(user) {
    await restartApp(() => rememberPlace(null));
    await user.press(await screen.findByRole('tab', { name: 'Refunds' }));
  }

  test('starts one draft from its data, however often it is asked', async () => {
    const user = await openDetail(resendable);
    await user.press(await button('Send again'));
    await restartAtList(user);
    await user.press(await button(/Rejected$/));
    await user.press(await button('Send again'));
    await restartAtList(user);
    expect(await screen.findAllByRole('button', { name: /João Exemplo, .*€30.00, Draft$/ })).toHaveLength(1);
  });

  test('is sent as a new request, which its detail confirms once', async () => {
    const user = await openDetail(resendable);
    await sendAgain(user);
    expect(await screen.findByText('Request sent')).toBeVisible();
    expect(server.refunds.map(({ state }) => state)).toEqual(['submitted', 'rejected']);

    await user.press(await button('Back'));
    await user.press((await screen.findAllByRole('button', { name: /^Submitted, / }))[0]);
    await screen.findByText(/will review your request/);
    expect(screen.queryByText('Request sent')).toBeNull();
  });

  test('and the request sent in its place link to each other, and it is not offered again', async () => {
    const user = await openDetail(resendable);
    const [rejected] = server.refunds;
    await sendAgain(user);
    const toRejected = await button(`Replaces a rejected request, ${rejected.reference}, Rejected`);

    await setOffline();
    await user.press(toRejected);
    const toNew = await button(`Sent again as a new request, ${server.refunds[0].reference}, Submitted`);
    noButton('Send again');
    await user.press(toNew);
    expect(await screen.findByText(/will review your request/)).toBeVisible();
  });

  test('says when the care has grown too old for that', async () => {
    await openDetail({ ...resendable, careDate: addDays(earliestCareDate(today()), -1) });
    expect(screen.getByText(/can no longer be sent again/)).toBeVisible();
    noButton('Send again');
  });
});

describe('a file', () => {
  const file = { id: 'file', refundId: 'request', mimeType: 'application/pdf', sizeBytes: 2_500_000 };
  const withFile = (fileName = 'invoice.pdf') =>
    openDetail({ documents: [{ ...file, fileName, uploadedAt: entry('', 10).at }] });

  async function open(fileName) {
    const user = await withFile(fileName);
    await user.press(await button(/^Open .*, PDF, 2.4\sMB, 10 Mar 2026$/));
    await waitFor(() => expect(dialogs.handedOver).toHaveLength(1));
    return dialogs.handedOver[0].uri;
  }

  test('opens with the bytes that the server sent, and leaves no copy after sign-out', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
    standIn.downloadDocument.mockResolvedValue(bytes.buffer);
    const uri = await open();
    expect(standIn.downloadDocument).toHaveBeenCalledWith('request', 'file');
    expect([...disk.files.get(uri)]).toEqual([...bytes]);
    await act(signOut);
    expect(disk.files.size).toBe(0);
  });

  test('stays in its folder whatever its name, and is gone after a restart', async () => {
    expect(await open('../drafts/a.pdf')).toBe('file:///cache/opened/_._drafts_a.pdf');
    await restartApp();
    expect(disk.files.size).toBe(0);
  });

  test('is not kept when it arrives after sign-out', async () => {
    let arrive;
    standIn.downloadDocument.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    const user = await withFile();
    await user.press(await button(/^Open invoice.pdf/));
    expect(await button(/Opening…$/)).toBeBusy();
    await act(signOut);
    await act(async () => arrive(new ArrayBuffer(8)));
    expect(disk.files.size).toBe(0);
  });

  test('is named when it cannot be fetched, and waits for a connection', async () => {
    const user = await withFile();
    failWith('5xx', 'downloadDocument');
    await user.press(await button(/^Open invoice.pdf/));
    expect(await screen.findByText('invoice.pdf could not be opened.')).toBeVisible();
    await setOffline();
    expect(await button(/^Open invoice.pdf/)).toBeDisabled();
  });
});
