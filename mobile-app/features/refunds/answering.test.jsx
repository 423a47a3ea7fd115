import { screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../shared/services/apiError';
import { makeRefund } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline, signInAt } from '../../testing/launchApp';
import { dialogs } from '../../testing/phoneDialogs';
import { aPdf, aPhoto, disk, willPick } from '../../testing/phoneFiles';
import { failWith, server, standIn } from '../../testing/standIn';

const button = (name) => screen.findByRole('button', { name });
const sendButton = () => button('Send documents');
const statesOnServer = () => server.refunds[0].timeline.map(({ state }) => state);

async function answerWith(...files) {
  const state = 'awaiting_documents';
  const timeline = [{ state, at: new Date().toISOString(), message: 'Please send the prescription.' }];
  server.refunds = [makeRefund({ state, timeline })];
  const user = await launchApp({ at: 'RefundDetail', params: { id: server.refunds[0].id } });
  await user.press(await button('Add documents'));
  if (files.length === 0) return user;
  willPick(...files);
  await user.press(await button('Choose a file'));
  await button(`Remove ${files[0].name}`);
  return user;
}

async function expectSentOnce() {
  expect(await screen.findByText('Documents sent')).toBeVisible();
  expect(statesOnServer()).toEqual(['awaiting_documents', 'under_review']);
  await waitFor(() => expect(disk.files.size).toBe(0));
}

describe('choosing files', () => {
  test("shows the back office's message and three ways to attach, and asks for at least one", async () => {
    const user = await answerWith();
    expect(screen.getByText('Please send the prescription.')).toBeVisible();
    for (const name of ['Take a photo', 'Choose a photo', 'Choose a file'])
      expect(await button(name)).toBeEnabled();
    await user.press(await sendButton());
    expect(await screen.findByText('Attach at least one file.')).toBeVisible();
    expect(standIn.uploadDocuments).not.toHaveBeenCalled();
  });

  test('previews a photo, opens a PDF, removes one, and names each refused file', async () => {
    const refused = [
      { name: 'empty.pdf', bytes: Buffer.alloc(0) },
      { name: 'notes.txt', bytes: Buffer.from('text') },
    ];
    const user = await answerWith(aPhoto(), aPdf(), ...refused);
    expect(await screen.findByText(/^empty.pdf is empty/)).toBeVisible();
    expect(await screen.findByText(/^notes.txt is not a PDF, JPEG or PNG/)).toBeVisible();
    expect(screen.getAllByTestId('thumbnail', { includeHiddenElements: true })).toHaveLength(1);

    await user.press(await button(/^Open photo.jpg, Photo, 1\skB$/));
    expect(screen.getByRole('heading', { name: 'photo.jpg' })).toBeVisible();
    await user.press(await button('Close'));
    await user.press(await button(/^Open invoice.pdf, PDF/));
    expect(disk.files.get(dialogs.handedOver[0].uri)).toEqual(aPdf().bytes);
    await user.press(await button('Remove invoice.pdf'));
    await waitFor(() => expect(screen.queryByText('invoice.pdf')).toBeNull());
  });

  test('offers no more once there are five', async () => {
    await answerWith(...[1, 2, 3, 4, 5].map((number) => aPdf(`${number}.pdf`)));
    expect(await screen.findByText(/^5 files is the most/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
  });

  test('names a file that has gone from the phone', async () => {
    await answerWith(aPdf());
    await restartApp(() => disk.files.clear());
    expect(await screen.findByText(/^invoice.pdf is no longer on this phone/)).toBeVisible();
  });
});

describe('sending them', () => {
  test("shows each file's progress, and locks everything meanwhile", async () => {
    const user = await answerWith(aPdf('a.pdf'), aPdf('b.pdf'));
    await button('Remove b.pdf');
    standIn.uploadDocuments.mockImplementation(
      (_id, _files, { onProgress }) => new Promise(() => onProgress(0.75)),
    );
    await user.press(await sendButton());
    expect(await button(/^Open a.pdf, .*100% sent$/)).toBeVisible();
    expect(await button(/^Open b.pdf, .*50% sent$/)).toBeVisible();
    expect(await button('Sending…')).toBeBusy();
    expect(await button('Choose a file')).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  test("puts the server's refusal under its file", async () => {
    const user = await answerWith(aPdf());
    standIn.uploadDocuments.mockImplementation(async (_id, [{ id }]) => {
      throw new ApiError(422, { code: 'pdf_locked', field: id });
    });
    await user.press(await sendButton());
    expect(await screen.findByText(/^invoice.pdf needs a password/)).toBeVisible();
    await user.press(await button('Remove invoice.pdf'));
    await waitFor(() => expect(screen.queryByText(/Nothing was sent|needs a password/)).toBeNull());
  });

  test('keeps the files after a 5xx, for another try', async () => {
    const user = await answerWith(aPdf());
    failWith('5xx', 'uploadDocuments');
    await user.press(await sendButton());
    expect(await screen.findByText('Service unavailable, try again')).toBeVisible();
    failWith(null, 'uploadDocuments');
    await user.press(await sendButton());
    await expectSentOnce();
  });

  test('is disabled offline, and nothing goes by itself afterwards', async () => {
    await answerWith(aPdf());
    await setOffline();
    expect(await sendButton()).toBeDisabled();
    await setOffline(false);
    expect(await sendButton()).toBeEnabled();
    expect(standIn.uploadDocuments).not.toHaveBeenCalled();
  });

  test('comes back with its files after a lapsed session and after a restart', async () => {
    const user = await answerWith(aPdf());
    failWith(401, 'uploadDocuments');
    await user.press(await sendButton());
    await button('Sign in with digital mobile key');
    failWith(null, 'uploadDocuments');
    await signInAt();
    await button('Remove invoice.pdf');
    await restartApp();
    await button('Remove invoice.pdf');
    await user.press(await sendButton());
    await expectSentOnce();
  });

  test('reads Not confirmed when the reply is lost, and is confirmed without sending again', async () => {
    const user = await answerWith(aPdf());
    failWith('lost_reply', 'uploadDocuments');
    failWith('timeout', 'closeAttempt');
    await user.press(await sendButton());
    expect(await screen.findByText('Not confirmed')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();

    await restartApp(() => failWith(null, 'closeAttempt'));
    await expectSentOnce();
    expect(standIn.uploadDocuments).toHaveBeenCalledTimes(1);
  });

  test('says so when the request was answered from another phone', async () => {
    await answerWith(aPdf());
    const user = await restartApp(() => (server.refunds[0].state = 'under_review'));
    expect(await screen.findByText(/no longer awaits documents/)).toBeVisible();
    expect(await sendButton()).toBeDisabled();
    await user.press(await button('Remove invoice.pdf'));
    expect(await screen.findByText(/is checking your request/)).toBeVisible();
    expect(screen.queryByText('Documents sent')).toBeNull();
  });
});
