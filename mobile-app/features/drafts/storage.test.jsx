import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../../shared/services/session/lifecycle';
import { INES, JOAO } from '../../testing/fixtures';
import { launchApp, restartApp, signInAt } from '../../testing/launchApp';
import { disk } from '../../testing/phoneFiles';
import { server } from '../../testing/standIn';
import * as wizard from '../../testing/wizard';

const { aReading, button, heading, resumeDraft, storedDrafts, storedFiles, storeDraft, storePdf } = wizard;

test.each([
  ['damaged', '{"version":1,"id":'],
  ['from a newer app', '{"version":3,"id":"x","files":[]}'],
])('a draft that is %s is left as it is, with its files, and other drafts still save', async (_, text) => {
  await AsyncStorage.setItem('draft:x', text);
  storePdf();
  const { draft } = await resumeDraft({ step: 'invoice' });
  expect(screen.getByText('A saved draft cannot be opened')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Invoice number'), 'FT 9');
  await waitFor(async () => expect(await AsyncStorage.getItem(`draft:${draft.id}`)).toContain('FT 9'));
  expect(await AsyncStorage.getItem('draft:x')).toBe(text);
  expect(storedFiles()).toHaveLength(2);
});

test('a form 1 draft that held two invoices keeps the first, and the other gets a draft', async () => {
  const [first, second] = [aReading(), aReading({ invoiceNumber: 'FR 1/119' })];
  server.invoicesByFileName = { 'b.pdf': [second] };
  const files = [
    { ...storePdf('a.pdf'), invoice: first },
    { ...storePdf('b.pdf'), invoice: second },
  ];
  const { lines: _lines, ...draft } = await storeDraft({ files });
  await AsyncStorage.setItem(
    `draft:${draft.id}`,
    JSON.stringify({ ...draft, version: 1, careTypeCode: 'LAB' }),
  );
  await launchApp({ at: 'RefundWizard', params: { draftId: draft.id } });
  await screen.findByText(/^b\.pdf holds another invoice/);
  await waitFor(async () =>
    expect(await storedDrafts()).toMatchObject([
      { invoiceNumber: 'FR 1/118', lines: [{ careTypeCode: 'LAB' }], files: [{ name: 'a.pdf' }] },
      { invoiceNumber: 'FR 1/119', files: [{ name: 'b.pdf' }] },
    ]),
  );
});

test('a failed save is shown, loses nothing, and can be tried again', async () => {
  const { user } = await resumeDraft({ step: 'invoice' });
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, text) =>
    key.startsWith('draft:') ? Promise.reject(new Error('Disk full')) : write(key, text),
  );
  fireEvent.changeText(screen.getByLabelText('Invoice number'), 'FT 9');
  const saveAgain = await button('Save again').finally(() => AsyncStorage.setItem.mockImplementation(write));
  await user.press(saveAgain);
  expect(await storedDrafts()).toMatchObject([{ invoiceNumber: 'FT 9' }]);
  expect(screen.queryByText('Your latest changes are not saved')).toBeNull();
});

test("after an update that moves the app's folder, the draft resumes at its step and is sent with its file", async () => {
  await resumeDraft({ step: 'documents' });
  const user = await restartApp(() => {
    disk.files = new Map([...disk.files].map(([uri, bytes]) => [uri.replace('app-1', 'app-2'), bytes]));
    disk.appFolder = 'file:///app-2/';
  });
  await heading('Documents');
  await user.press(await button('Next'));
  await user.press(await button('Submit'));
  await waitFor(() => expect(server.refunds).toMatchObject([{ state: 'submitted', documents: [{}] }]));
});

test('a draft outlives a sign-out, and another holder never sees it', async () => {
  const { draft } = await resumeDraft();
  await act(signOut);
  server.household.holderId = JOAO.id;
  await signInAt('RefundWizard', { draftId: draft.id });
  await button('Member, Choose');

  await act(signOut);
  server.household.holderId = INES.id;
  await signInAt('RefundWizard', { draftId: draft.id });
  await heading('Review');
});

test('files that no draft names are swept at start-up', async () => {
  const { files } = await storeDraft();
  storePdf('orphan.pdf');
  await launchApp();
  expect(storedFiles()).toEqual([expect.stringContaining(files[0].id)]);
});
