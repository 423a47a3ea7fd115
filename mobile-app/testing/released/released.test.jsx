// Today's app on a phone that release 0.1.0 left. It checks what the user sees and what is sent, never the stored
// form, so the same values must hold after any migration.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { setClock } from '../clock';
import { INES, JOAO, makeRefund } from '../fixtures';
import { launchApp, setOffline, signInAt } from '../launchApp';
import { phone } from '../phone';
import { disk } from '../phoneFiles';
import { failWith, server, standIn } from '../standIn';
import { button, heading } from '../wizard';
import released from './0.1.0/phone.json';

const DAY = 24 * 3_600_000;
const READ_DRAFT = '3b41145e-f90e-4198-a307-4cd965bf54b4';
const UNCONFIRMED_DRAFT = 'e7a4988e-266e-4606-ae82-c545711c52f1';
const OVERTAKEN_DRAFT = '984cbfe7-1cc8-4069-afc3-3bd34660670d';
const AWAITING_REQUEST = 'e2902beb-0ed4-46da-a755-f7cad4706cd2';

const tab = (name) => screen.findByRole('tab', { name });

async function expectTexts(...texts) {
  for (const text of texts) expect(await screen.findByText(text)).toBeVisible();
}

/** Starts the app `laterMs` after the release last ran. A day later, its session has lapsed. */
async function launchUpdatedApp(laterMs) {
  setClock(Date.parse(released.savedAt) + laterMs);
  await AsyncStorage.multiSet(Object.entries(released.storage));
  phone.keychain = new Map(Object.entries(released.keychain));
  for (const [name, base64] of Object.entries(released.files))
    disk.files.set(disk.appFolder + name, Buffer.from(base64, 'base64'));
  return launchApp({ signedIn: false });
}

/** Gives a list that fills with the name and bytes of each file, as it is uploaded. */
function watchUploads() {
  const uploads = [];
  const upload = standIn.uploadDocuments.getMockImplementation();
  standIn.uploadDocuments.mockImplementation((id, files, options) => {
    uploads.push(...files.map(({ name, part }) => ({ name, bytes: disk.files.get(part.uri) })));
    return upload(id, files, options);
  });
  return uploads;
}

test('the session, the theme and the open draft come back, with its invoice reading', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchUpdatedApp(60_000);
  await heading('Review');
  await expectTexts('€40.00 paid', 'invoice.pdf gives a different total: €45.00.');
  expect(standIn.readInvoice).not.toHaveBeenCalled();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('offline, the drafts and the saved replies show', async () => {
  failWith('timeout');
  const user = await launchUpdatedApp(60_000);
  await setOffline();
  await user.press(await button('Close and keep the draft'));
  await heading('Hello, Inês');
  await button(/^Paid, Dental scaling, Inês Conceição Exemplo, €17.60, /);

  await user.press(await tab('Refunds'));
  await button(/^General practice consultation, João Exemplo, 5 Jan 2027, €40.00, Draft/);
  await button(/^Laboratory tests, João Exemplo, 6 Jan 2027, €18.75, Not confirmed/);
  await button(/^Glasses or contact lenses, Inês Conceição Exemplo, 4 Jan 2027, €210.50, Draft/);
  await button(/^Dental scaling, Inês Conceição Exemplo, 2 Jan 2027, €22.00, Paid/);
  await user.press(
    await button(/^General practice consultation, João Exemplo, 3 Jan 2027, €31.00, Awaiting/),
  );
  await expectTexts('Please send the prescription.', /FT 2027\/7/);

  await user.press(await button('Back'));
  await user.press(await tab('Home'));
  await user.press(await button('Limits'));
  await button(/^Dental: €282.40 left/);
});

test('offline, the saved cards open', async () => {
  failWith('timeout');
  const user = await launchUpdatedApp(DAY);
  await user.press(await button('Saved cards'));
  for (const [name, number, value] of [
    ['Inês Conceição Exemplo', /000000101/, 'card-101'],
    ['João Exemplo', /000000102/, 'card-102'],
  ]) {
    await user.press(await screen.findByRole('radio', { name }));
    await expectTexts(number, /24 Jun 2029/);
    expect((await screen.findByLabelText(`QR code of ${name}`)).findByProps({ value })).toBeDefined();
  }
});

test.each([
  ['read', READ_DRAFT, JOAO, 'CON-GP', '2027-01-05', 'FR 1/118', 4000, 'invoice.pdf'],
  ['unconfirmed', UNCONFIRMED_DRAFT, JOAO, 'LAB', '2027-01-06', 'FT 2027/41', 1875, 'análises.pdf'],
  ['overtaken', OVERTAKEN_DRAFT, INES, 'OPT', '2027-01-04', 'FT 2027/40', 21050, 'óculos.pdf'],
])(
  'the %s draft is sent under its id, with every value and byte',
  async (_, id, member, careTypeCode, careDate, invoiceNumber, claimedCents, name) => {
    const uploads = watchUploads();
    const user = await launchUpdatedApp(DAY);
    await signInAt('RefundWizard', { draftId: id });
    await button('Edit invoice');
    await user.press(await button('Submit'));
    await waitFor(async () => expect((await standIn.getRefund(id)).state).toBe('submitted'));
    expect(await standIn.getRefund(id)).toMatchObject({
      ...{ beneficiaryId: member.id, careDate, providerTaxId: '599990015', invoiceNumber },
      lineItems: [{ careTypeCode, claimedCents }],
    });
    expect(uploads).toEqual([{ name, bytes: Buffer.from(`%PDF-1.4 ${name}`) }]);
  },
);

test('the overtaken draft still says that an earlier attempt arrived', async () => {
  await launchUpdatedApp(DAY);
  await signInAt('RefundWizard', { draftId: OVERTAKEN_DRAFT });
  await expectTexts('An earlier version of this request was sent', '€210.50 paid');
});

test('the answer is sent with its photo', async () => {
  server.refunds = [makeRefund({ id: AWAITING_REQUEST, state: 'awaiting_documents' })];
  const uploads = watchUploads();
  const user = await launchUpdatedApp(DAY);
  await signInAt('AddDocuments', { id: AWAITING_REQUEST });
  await button('Remove prescription.jpg');
  await user.press(await button('Send documents'));
  await expectTexts('Documents sent');
  const bytes = Buffer.from('\xff\xd8\xff{"width":1500,"height":2000}', 'latin1');
  expect(uploads).toEqual([{ name: 'prescription.jpg', bytes }]);
});
