import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { INES, JOAO, makeRefund, today } from '../../testing/fixtures';
import { aPdf, willPick } from '../../testing/phoneFiles';
import { server, standIn } from '../../testing/standIn';
import { aLine, aReading, button, heading, resumeDraft, storePdf } from '../../testing/wizard';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const radio = (name) => screen.findByRole('radio', { name });
const readPdf = (fields) => ({ ...storePdf(), invoice: aReading(fields) });

async function submit(user) {
  await user.press(await button('Submit'));
  await waitFor(() => expect(server.refunds.at(-1)?.state).toBe('submitted'));
}

describe('lines', () => {
  test('each gets its amount, and the last is offered what is left of the invoice', async () => {
    const { user } = await resumeDraft({ step: 'care', lines: [aLine('DEN-SC'), aLine('LAB')] });
    await user.press(await button('One more: Number of acts (line 1)'));
    type('Amount (line 1)', '30');
    await user.press(await button('Use what is left, €15.00'));
    await user.press(await button('Next'));
    await submit(user);
    expect(server.refunds[0].lineItems).toMatchObject([
      { careTypeCode: 'DEN-SC', quantity: 2, claimedCents: 3000 },
      { careTypeCode: 'LAB', quantity: 1, claimedCents: 1500 },
    ]);
  });

  test('that do not add up stop at Care, which offers to claim their sum', async () => {
    const { user } = await resumeDraft({ lines: [aLine('DEN-SC', '1', '30'), aLine('LAB', '1', '10')] });
    await user.press(await button('Submit'));
    await heading('What care was it?');
    await user.press(await button('Claim €40.00 instead'));
    await user.press(await button('Next'));
    expect(await screen.findByText('€40.00 paid')).toBeVisible();
  });

  test('typed before the invoice give it their sum, and one left alone takes the whole amount', async () => {
    const lines = [aLine('DEN-SC', '1', '30'), aLine('LAB', '1', '10,5')];
    const { user } = await resumeDraft({ step: 'care', lines, amountText: '' });
    await user.press(await button('Next'));
    await screen.findByDisplayValue('40.50');
    await user.press(await button('Next'));
    await user.press(await button('Edit care'));
    await user.press(await button('Remove line 1'));
    await user.press(await button('Next'));
    await submit(user);
    expect(server.refunds[0].lineItems).toMatchObject([{ careTypeCode: 'LAB', claimedCents: 4050 }]);
  });

  test("a course asks for the last session's date, and a quantity must be a whole number", async () => {
    await resumeDraft({ step: 'care' });
    await button(/^Care type, /);
    type('Number of acts', '10');
    expect(screen.getByText(/give the last one's date/)).toBeVisible();
    type('Number of acts', '0');
    expect(screen.getByText(/^Write a whole number/)).toBeVisible();
  });

  test.each([
    [{ cardValidUntil: '2019-12-31' }, /card had expired/],
    [{ birthDate: '2099-01-01' }, /before the member's birth/],
  ])('care for a member with %j is refused on Care', async (member, message) => {
    Object.assign(server.household.members[1], member);
    const { user } = await resumeDraft();
    await user.press(await button('Submit'));
    expect(await screen.findByText(message)).toBeVisible();
    expect(standIn.stageRefund).not.toHaveBeenCalled();
  });
});

describe('a required prescription', () => {
  async function askedForIt() {
    const { user, draft } = await resumeDraft({ step: 'care', careTypeCode: 'PHY' });
    await button(/^Care type, Physio/);
    await user.press(await button('Next'));
    await heading('Prescription');
    return { user, draft };
  }

  test('must be answered for, and can be in the file of the invoice', async () => {
    const { user, draft } = await askedForIt();
    await user.press(await button('Next'));
    expect(screen.getByText(/^Attach the prescription/)).toBeVisible();
    await user.press(await radio('It is in invoice.pdf'));
    await user.press(await button('Next'));
    await submit(user);
    expect(server.refunds[0].evidence).toEqual({ prescription: draft.files[0].id });
  });

  test('is asked for again when its file is removed, and may go without after a warning', async () => {
    const { user } = await askedForIt();
    willPick(aPdf('receita.pdf'));
    await user.press(await button('Choose a file: Prescription'));
    expect(await radio('It is in receita.pdf')).toBeChecked();
    await user.press(await button('Remove receita.pdf'));
    await button('Choose a file: Prescription');
    await user.press(await radio('Send without it'));
    await user.press(await button('Next'));
    await heading('Review');
    expect(screen.getByText(/The scheme will ask you for it/)).toBeVisible();
    await submit(user);
    expect(server.refunds[0].evidence).toEqual({ prescription: null });
  });
});

test('a shared invoice offers what the household has not claimed, and refuses more', async () => {
  server.refunds = [
    makeRefund({ beneficiaryId: JOAO.id, invoiceNumber: 'FR 1/118', amountClaimedCents: 3000 }),
  ];
  const amount = { amountText: '45.00' };
  const { user } = await resumeDraft({
    ...amount,
    step: 'invoice',
    beneficiaryId: INES.id,
    files: [readPdf()],
    filled: amount,
  });
  await screen.findByDisplayValue('15.00');
  type('Amount paid', '15,01');
  expect(screen.getByText('At most €15.00 of this invoice can be claimed.')).toBeVisible();
  await user.press(await button('Next'));
  await heading('The invoice');
});

test('Review does not warn of the request that this one replaces', async () => {
  const alike = { careDate: today(), amountClaimedCents: 4500 };
  const rejected = makeRefund({ ...alike, invoiceNumber: 'FR 1/1', state: 'rejected', resendable: true });
  server.refunds = [rejected, makeRefund({ ...alike, invoiceNumber: 'FR 1/2' })];
  await resumeDraft({ replacesId: rejected.id });
  await screen.findByText(/invoice FR 1\/2/);
  expect(screen.queryByText(/invoice FR 1\/1,/)).toBeNull();
});
