import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../shared/services/apiError';
import { INES, JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp, setOffline } from '../../testing/launchApp';
import { aPdf, willPick } from '../../testing/phoneFiles';
import { server, standIn } from '../../testing/standIn';
import * as wizard from '../../testing/wizard';

const { aReading, button, heading, pauseNextCall, resumeDraft, storedDrafts, storedFiles } = wizard;

async function startFrom(invoice, params) {
  server.invoice = invoice;
  const user = await launchApp({ at: 'RefundWizard', params });
  willPick(aPdf());
  await user.press(await button('Choose files'));
  return user;
}

test('the invoice fills the draft, the last care type is proposed, and Next goes to Review', async () => {
  server.refunds = [makeRefund({ careTypeCode: 'DEN-SC' })];
  const user = await startFrom(aReading());
  await button('Care type, Dental scaling');
  await button('Member, João Exemplo');
  await user.press(await button('Next'));
  await heading('Review');
  expect(await storedDrafts()).toMatchObject([
    { careDate: today(), providerTaxId: '599990015', invoiceNumber: 'FR 1/118', amountText: '45.00' },
  ]);
});

test.each([
  ['NC', 'a credit note'],
  ['OR', 'a quote'],
  ['FT', 'an annulled invoice'],
])('an unusable %s is explained at once, and fills nothing', async (documentType, words) => {
  await startFrom(aReading({ documentType, usable: false }));
  expect(await screen.findByText(`invoice.pdf is ${words}`)).toBeVisible();
  expect(await storedDrafts()).toMatchObject([{ step: 'member', invoiceNumber: '' }]);
});

test('an invoice that was already sent is explained at once', async () => {
  server.refunds = [makeRefund({ invoiceNumber: 'fr1/118' })];
  await startFrom(aReading());
  expect(await screen.findByText('This invoice was already sent')).toBeVisible();
});

test("where no member has the buyer's number it asks who it is for; removing the file undoes the rest", async () => {
  const user = await startFrom(aReading({ buyerTaxId: '123456789' }));
  expect(await screen.findByText(/Nobody in your household.*123456789/)).toBeVisible();
  expect(await storedDrafts()).toMatchObject([{ step: 'member', beneficiaryId: null, amountText: '45.00' }]);
  await user.press(await button('Remove invoice.pdf'));
  await button('Choose files');
  expect(await storedDrafts()).toMatchObject([{ amountText: '', careDate: null, files: [] }]);
});

test('a late reading fills only empty fields, and leaves the user where they are', async () => {
  const finishReading = pauseNextCall(standIn.readInvoice);
  const user = await startFrom(aReading(), { beneficiaryId: INES.id, careTypeCode: 'LAB' });
  await screen.findByText('Reading the file…');
  await user.press(await button('Next'));
  await user.press(await screen.findByRole('radio', { name: 'Today' }));
  await user.press(await button('Next'));
  fireEvent.changeText(screen.getByLabelText('Amount paid'), '40');
  await act(async () => finishReading());

  await screen.findByDisplayValue('FR 1/118');
  expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('40');
  await user.press(await button('Next'));
  expect(await screen.findByText(/is made out to João Exemplo/)).toBeVisible();
  expect(screen.getByText('invoice.pdf gives a different total: €45.00.')).toBeVisible();
});

test('with no readable code the file stays attached', async () => {
  await startFrom(null);
  expect(await screen.findByText('No QR code could be read')).toBeVisible();
  await button('Remove invoice.pdf');
});

test('offline the file stays attached, and is read once the signal is back', async () => {
  server.invoice = aReading();
  const user = await launchApp({ at: 'RefundWizard' });
  await heading('Your invoice');
  await setOffline();
  willPick(aPdf());
  await user.press(await button('Choose files'));
  await screen.findByText('The file cannot be read just now');
  await setOffline(false);
  await button(`Member, ${JOAO.fullName}`);
  expect(standIn.stageRefund).not.toHaveBeenCalled();
});

test('a file attached in step 4 is read too, and Review offers what it says', async () => {
  server.invoice = aReading({ invoiceNumber: 'FR 1/181' });
  const { user } = await resumeDraft({ step: 'documents', files: [] });
  await user.press(await button('Next'));
  expect(screen.getByText('Attach at least one file: the invoice.')).toBeVisible();
  willPick(aPdf());
  await user.press(await button('Choose a file'));
  await button('Remove invoice.pdf');
  await user.press(await button('Next'));
  await user.press(await button('Use FR 1/181'));
  expect(screen.queryByText(/gives a different/)).toBeNull();
  expect(screen.getByText(/Invoice FR 1\/181/)).toBeVisible();
});

test('a locked PDF is refused on attach, by name and cause', async () => {
  standIn.readInvoice.mockImplementation(async ({ id }) => {
    throw new ApiError(422, { code: 'pdf_locked', field: id });
  });
  await startFrom(null);
  expect(await screen.findByText(/^invoice\.pdf needs a password/)).toBeVisible();
  await waitFor(() => expect(storedFiles()).toEqual([]));
});
