import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { lapseSession } from '../../shared/services/session/sessionStore';
import { launchApp, restartApp, signInAt } from '../../testing/launchApp';
import {
  aPdf,
  aPhoto,
  cached,
  disk,
  photoTakenMeanwhile,
  sizeOfPhoto,
  willPick,
} from '../../testing/phoneFiles';
import { standIn } from '../../testing/standIn';
import { button, heading, pauseNextCall, resumeDraft, storedDrafts, storedFiles } from '../../testing/wizard';

const onDocuments = async () => (await resumeDraft({ step: 'documents', files: [] })).user;

async function attach(user, source, ...files) {
  willPick(...files);
  await user.press(await button(source));
}

test('a HEIC called a JPEG is encoded anew at 2,000 pixels, and no copy stays in the cache', async () => {
  const heic = aPhoto('IMG_1.HEIC', { start: Buffer.from('\0\0\0\x18ftypheic'), width: 4000, height: 3000 });
  await attach(await onDocuments(), 'Choose a photo', heic);
  await button('Remove IMG_1.jpg');
  expect([...disk.files.keys()]).toEqual(storedFiles());
  expect(sizeOfPhoto(disk.files.get(storedFiles()[0]))).toEqual({ width: 2000, height: 1500 });
  const [draft] = await storedDrafts();
  expect(draft.files).toMatchObject([{ mimeType: 'image/jpeg' }]);
  expect(JSON.stringify(draft)).not.toContain('file://');
});

test('type is judged by content, and each refusal names the file and the cause', async () => {
  const { bytes } = aPdf();
  await attach(
    await onDocuments(),
    'Choose a file',
    { name: 'empty.pdf', bytes: Buffer.alloc(0) },
    { name: 'letter.pdf', bytes: Buffer.from('Dear sir') },
    { name: 'torn.jpg', bytes: aPhoto().bytes.subarray(0, 5) },
    { name: 'huge.pdf', bytes: Buffer.concat([bytes], MAX_DOCUMENT_BYTES + 1) },
    { name: 'scan.jpg', bytes: Buffer.concat([bytes], MAX_DOCUMENT_BYTES) },
  );
  await button('Remove scan.pdf');
  for (const refusal of [
    /empty.pdf is empty/,
    /letter.pdf is not a/,
    /torn.jpg is damaged/,
    /huge.pdf is larger/,
  ]) {
    expect(screen.getByText(refusal)).toBeVisible();
  }
  expect(disk.files.size).toBe(1);
});

test('the same file is attached once, whatever it is called', async () => {
  await attach(await onDocuments(), 'Choose a file', aPdf(), { ...aPdf(), name: 'copy.pdf' });
  expect(await screen.findByText('copy.pdf is already attached.')).toBeVisible();
  expect(disk.files.size).toBe(1);
});

test.each([
  [1080, 7200, { width: 1080, height: 7200 }],
  [2400, 12_000, { width: 1200, height: 6000 }],
  [1000, 64_000, { width: 500, height: 32_000 }],
])('a long receipt of %i by %i stays as wide as it can', async (width, height, kept) => {
  await attach(await onDocuments(), 'Choose a photo', aPhoto('long.jpg', { width, height }));
  await button('Remove long.jpg');
  expect(sizeOfPhoto(disk.files.get(storedFiles()[0]))).toEqual(kept);
});

test('a sixth file is refused, and a removed one is deleted', async () => {
  const user = await onDocuments();
  await attach(user, 'Choose a file', ...[1, 2, 3, 4, 5, 6].map((number) => aPdf(`${number}.pdf`)));
  expect(await screen.findByText(/^6\.pdf was not attached/)).toBeVisible();
  await user.press(await button('Remove 1.pdf'));
  await waitFor(() => expect(disk.files.size).toBe(4));
});

test.each([
  [{ full: true }, /could not be saved on this phone/],
  [{ cameraAllowed: false }, /may not use the camera/],
])('a phone with %j says what to do', async (state, message) => {
  const user = await onDocuments();
  Object.assign(disk, state);
  await attach(user, 'Take a photo', aPhoto());
  expect(await screen.findByText(message)).toBeVisible();
});

describe('ended in the camera, even on an untouched draft, the user is back on the step', () => {
  async function endInCamera(outcome) {
    const user = await launchApp({ at: 'RefundWizard' });
    pauseNextCall(launchCameraAsync);
    await user.press(await button('Photograph the invoice'));
    return restartApp(() => photoTakenMeanwhile(outcome));
  }

  test('with the photo, where Android kept it', async () => {
    await endInCamera({ resultKept: true });
    await heading('Who is it for?');
    await button('Remove Photo.jpg');
    expect(screen.queryByText(/app was closed/)).toBeNull();
    await waitFor(() => expect([...disk.files.keys()]).toEqual(storedFiles()));
  });

  test('and is asked for the photo again, where it did not', async () => {
    const user = await endInCamera({ resultKept: false });
    expect(await screen.findByText(/app was closed/)).toBeVisible();
    await waitFor(() => expect(disk.files.size).toBe(0));
    await attach(user, 'Photograph the invoice', aPhoto());
    await button('Remove Photo.jpg');
    expect(screen.queryByText(/app was closed/)).toBeNull();
  });
});

test("copies that an ended app left in the libraries' folders are deleted at the next start", async () => {
  for (const folder of ['DocumentPicker', 'ImageManipulator', 'ImagePicker']) cached(folder, aPdf().bytes);
  const notOurs = cached('MapTiles', Buffer.from('tile'));
  await launchApp();
  await waitFor(() => expect([...disk.files.keys()]).toEqual([notOurs]));
});

test('a session that lapses in the camera comes back to the step, with the photo attached', async () => {
  const user = await onDocuments();
  const takePhoto = pauseNextCall(launchCameraAsync);
  await attach(user, 'Take a photo', aPhoto());
  await act(async () => lapseSession());
  await act(async () => takePhoto());
  await signInAt();
  await heading('Documents');
  await button('Remove Photo.jpg');
});

test("the upload part is one that the phone's FormData sends from disk, with its name and type", async () => {
  await attach(await onDocuments(), 'Choose a file', aPdf());
  await waitFor(() => expect(standIn.readInvoice).toHaveBeenCalled());
  const { id, name, part } = standIn.readInvoice.mock.calls[0][0];
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  installFormDataPatch(PhoneFormData);
  const form = new PhoneFormData();
  form.append(id, part, name);
  const disposition = `form-data; name="${id}"; filename="invoice.pdf"`;
  expect(form.getParts()).toMatchObject([
    {
      uri: storedFiles()[0],
      headers: { 'content-type': 'application/pdf', 'content-disposition': disposition },
    },
  ]);
});
