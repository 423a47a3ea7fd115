import { addDays } from '@beneficiary/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../shared/services/apiError';
import { INES, JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { aPdf, willPick } from '../../testing/phoneFiles';
import { failWith, server, standIn } from '../../testing/standIn';
import { aReading, button, heading, storedDrafts, storedFiles } from '../../testing/wizard';

const invoice = (number, fields) =>
  aReading({ invoiceNumber: `FT ${number}`, documentType: 'FT', ...fields });
const receipt = (number, fields) =>
  aReading({ invoiceNumber: `RC ${number}`, documentType: 'RC', ...fields });

/** `files` gives the readings of each file, by its name. */
async function choose(user, source, files) {
  server.invoicesByFileName = { ...server.invoicesByFileName, ...files };
  willPick(...Object.keys(files).map((name) => aPdf(name)));
  await user.press(await button(source));
}

async function startWith(files) {
  server.refunds = [makeRefund({ careTypeCode: 'DEN-SC', amountClaimedCents: 100 })];
  const user = await launchApp({ at: 'RefundWizard' });
  await choose(user, 'Choose files', files);
  return user;
}

const expectDrafts = (expected) =>
  waitFor(async () => {
    const drafts = (await storedDrafts()).map(({ invoiceNumber, files }) => [
      invoiceNumber,
      files.map(({ name }) => name),
    ]);
    expect(drafts.sort()).toEqual(expected);
  });

async function goToDocuments(user) {
  await button('Care type, Dental scaling');
  await user.press(await button('Next'));
  await user.press(await button('Edit documents'));
}

test('each invoice gets a draft and its own tap, and one leads to the next', async () => {
  const user = await startWith({
    'a.pdf': [invoice(1)],
    'b.pdf': [invoice(2, { buyerTaxId: INES.taxId, totalCents: 2000 })],
  });
  for (const [number, member] of [
    [1, JOAO],
    [2, INES],
  ]) {
    await screen.findByText(`Invoice ${number} of 2`);
    await button(`Member, ${member.fullName}`);
    await button('Care type, Dental scaling');
    expect(standIn.submitRefund).toHaveBeenCalledTimes(number - 1);
    expect(Boolean(screen.queryByText('The previous request was sent'))).toBe(number === 2);
    await user.press(await button('Next'));
    await user.press(await button('Submit'));
  }
  await heading('Dental scaling');
  expect(standIn.stageRefund.mock.calls.map(([request]) => request)).toMatchObject([
    { invoiceNumber: 'FT 1', beneficiaryId: JOAO.id, amountClaimedCents: 4500 },
    { invoiceNumber: 'FT 2', beneficiaryId: INES.id, amountClaimedCents: 2000 },
  ]);
});

test('a receipt joins its own invoice, even among equal totals, and the invoice is the one claimed', async () => {
  const earlier = { date: addDays(today(), -7) };
  await startWith({
    'r1.pdf': [receipt(1, earlier)],
    'r2.pdf': [receipt(2)],
    'f2.pdf': [invoice(2)],
    'f1.pdf': [invoice(1, earlier)],
  });
  await expectDrafts([
    ['FT 1', ['r1.pdf', 'f1.pdf']],
    ['FT 2', ['r2.pdf', 'f2.pdf']],
  ]);
});

test('a file with two invoices is in both drafts, and stays until the last is sent', async () => {
  const user = await startWith({ 'both.pdf': [invoice(1), invoice(2)] });
  await expectDrafts([
    ['FT 1', ['both.pdf']],
    ['FT 2', ['both.pdf']],
  ]);
  await button('Care type, Dental scaling');
  await user.press(await button('Next'));
  await user.press(await button('Submit'));
  await screen.findByText('Invoice 2 of 2');
  await expectDrafts([['FT 2', ['both.pdf']]]);
  expect(storedFiles()).toHaveLength(1);
});

test('files with no code are asked about, after a restart too, and a draft can be skipped', async () => {
  await startWith({ 'x.pdf': [], 'a.pdf': [invoice(1)], 'b.pdf': [invoice(2)], 'y.pdf': [] });
  await heading('What is this file?');
  const user = await restartApp();
  expect(await button('Next')).toBeDisabled();
  await user.press(await button(/^It goes with FT 2/));
  await button('Remove y.pdf');
  await user.press(await button(/^It is an invoice of its own/));
  await screen.findByText('Invoice 1 of 3');
  await expectDrafts([
    ['', ['y.pdf']],
    ['FT 1', ['a.pdf']],
    ['FT 2', ['b.pdf', 'x.pdf']],
  ]);
  await user.press(await button(/^Skip/));
  await screen.findByText('Invoice 2 of 3');
});

test('a 21st file is refused by name', async () => {
  await startWith(
    Object.fromEntries(Array.from({ length: 21 }, (_, at) => [`${at + 1}.pdf`, [invoice(at)]])),
  );
  await screen.findByText('Invoice 1 of 20');
  expect(screen.getByText(/^21\.pdf was not attached: 20 files/)).toBeVisible();
});

test('another invoice attached on Documents becomes a draft of its own, and the holder is told', async () => {
  const user = await startWith({ 'a.pdf': [invoice(1)] });
  await goToDocuments(user);
  await choose(user, 'Choose a file', { 'b.pdf': [invoice(2)] });
  expect(await screen.findByText(/^b\.pdf holds another invoice/)).toBeVisible();
  await expectDrafts([
    ['FT 1', ['a.pdf']],
    ['FT 2', ['b.pdf']],
  ]);
});

test('a replaced invoice takes its member, number, amount and proposed care type with it', async () => {
  const user = await startWith({ 'a.pdf': [invoice(1)] });
  await goToDocuments(user);
  await user.press(await button('Remove a.pdf'));
  const other = { providerTaxId: '500000000', buyerTaxId: INES.taxId, totalCents: 2000 };
  await choose(user, 'Choose a file', { 'b.pdf': [invoice(2, other)] });
  await expectDrafts([['FT 2', ['b.pdf']]]);
  expect(await storedDrafts()).toMatchObject([
    {
      beneficiaryId: INES.id,
      providerTaxId: '500000000',
      amountText: '20.00',
      lines: [{ careTypeCode: null }],
    },
  ]);
});

test("Care points out a member who is not the invoice's buyer", async () => {
  const user = await launchApp({ at: 'RefundWizard', params: { beneficiaryId: INES.id } });
  await choose(user, 'Choose files', { 'a.pdf': [invoice(1)] });
  await heading('What care was it?');
  await user.press(await button('Use João Exemplo'));
  await button('Member, João Exemplo');
});

test('a failed reading can be tried again', async () => {
  failWith('5xx', 'readInvoice');
  const user = await startWith({ 'a.pdf': [invoice(1)] });
  const retry = await button('Try again');
  failWith(null, 'readInvoice');
  await user.press(retry);
  await heading('What care was it?');
});

test('a locked PDF attached offline is named with its cause, over a restart, until acknowledged', async () => {
  standIn.readInvoice.mockImplementation(async ({ id }) => {
    throw new ApiError(422, { code: 'pdf_locked', field: id });
  });
  const first = await launchApp({ at: 'RefundWizard' });
  await heading('Your invoice');
  await setOffline();
  await choose(first, 'Choose files', { 'locked.pdf': [] });
  await button('Remove locked.pdf');
  await setOffline(false);
  await expectDrafts([['', []]]);

  const user = await restartApp();
  expect(await screen.findByText(/^locked\.pdf needs a password/)).toBeVisible();
  await user.press(await button('OK'));
  expect(screen.queryByText(/needs a password/)).toBeNull();
});
