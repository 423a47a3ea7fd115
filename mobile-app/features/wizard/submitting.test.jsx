import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { ApiError } from '../../shared/services/apiError';
import { lapseSession } from '../../shared/services/session/sessionStore';
import { setClock } from '../../testing/clock';
import { restartApp, setOffline, signInAt } from '../../testing/launchApp';
import { disk } from '../../testing/phoneFiles';
import { failWith, server, standIn } from '../../testing/standIn';
import * as wizard from '../../testing/wizard';

const { button, heading, pauseNextCall, resumeDraft, storedDrafts, storedFiles, storePdf } = wizard;

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
}));

const UNAVAILABLE = 'Service unavailable, try again';
const sent = () => server.refunds.filter(({ state }) => state !== 'draft');
const detail = () => heading('General practice consultation');

test('two taps make one request, which opens only once it is committed with its files', async () => {
  await resumeDraft({ files: [storePdf('a.pdf'), storePdf('b.pdf')] });
  const commit = pauseNextCall(standIn.submitRefund);
  const submit = await button('Submit');
  act(() => [1, 2].forEach(() => fireEvent.press(submit)));
  await waitFor(() => expect(standIn.submitRefund).toHaveBeenCalled());
  expect(await button('Sending…')).toBeBusy();
  await button(/b\.pdf.*100%/);
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();

  await act(async () => commit());
  await detail();
  expect(standIn.stageRefund).toHaveBeenCalledTimes(1);
  expect(sent()).toMatchObject([{ amountClaimedCents: 4500, documents: [{}, {}] }]);
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
  await waitFor(async () => expect([await storedDrafts(), storedFiles()]).toEqual([[], []]));
});

test('a 5xx keeps everything, and the retry uploads only the file that did not arrive', async () => {
  const { user } = await resumeDraft({ files: [storePdf('a.pdf'), storePdf('b.pdf')] });
  standIn.uploadDocuments
    .mockImplementationOnce(standIn.uploadDocuments.getMockImplementation())
    .mockRejectedValueOnce(new ApiError(503));
  await user.press(await button('Submit'));
  expect(await screen.findByText(UNAVAILABLE)).toBeVisible();
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
  expect(sent()).toEqual([]);

  await user.press(await button('Submit'));
  await detail();
  expect(standIn.uploadDocuments.mock.calls.map(([, [{ name }]]) => name)).toEqual([
    'a.pdf',
    'b.pdf',
    'b.pdf',
  ]);
});

test('offline, Submit is disabled under the banner, and nothing goes when the signal returns', async () => {
  await resumeDraft();
  await setOffline();
  expect(screen.getByText('Offline')).toBeVisible();
  expect(await button('Submit')).toBeDisabled();
  await setOffline(false);
  expect(await button('Submit')).toBeEnabled();
  expect(standIn.stageRefund).not.toHaveBeenCalled();
});

test('a lost reply reads Not confirmed and locks the draft until the server can be asked', async () => {
  const { user } = await resumeDraft();
  failWith('lost_reply', 'submitRefund');
  failWith('timeout', 'closeAttempt');
  await user.press(await button('Submit'));
  expect(await screen.findByText('Not confirmed')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();

  await restartApp(() => failWith(null, 'closeAttempt'));
  await detail();
  expect(standIn.submitRefund).toHaveBeenCalledTimes(1);
  expect(await storedDrafts()).toEqual([]);
});

test('a draft that turns out not to have arrived is unlocked, and waits for a tap', async () => {
  await resumeDraft({ unconfirmed: true, staged: true });
  await button('Edit invoice');
  expect(standIn.stageRefund).not.toHaveBeenCalled();
});

test('a held submit is closed before the app says "not submitted", so it can never arrive', async () => {
  const { user } = await resumeDraft();
  failWith('timeout', 'submitRefund');
  await user.press(await button('Submit'));
  await screen.findByText(/was not submitted/);
  failWith(null, 'submitRefund');
  const [id, held] = standIn.submitRefund.mock.calls[0];
  await expect(standIn.submitRefund(id, held)).rejects.toMatchObject({ code: 'attempt_closed' });

  await user.press(await button('Edit invoice'));
  fireEvent.changeText(screen.getByLabelText('Amount paid'), '54');
  await user.press(await button('Next'));
  await user.press(await button('Submit'));
  await detail();
  expect(sent()).toMatchObject([{ amountClaimedCents: 5400 }]);
});

test("a gateway's own page is Service unavailable, and never a confirmation", async () => {
  const { user } = await resumeDraft();
  failWith('html', 'stageRefund');
  await user.press(await button('Submit'));
  expect(await screen.findByText(UNAVAILABLE)).toBeVisible();
  expect(await storedDrafts()).toHaveLength(1);
});

test('a stalled upload can be cancelled, and the draft is kept', async () => {
  const { user } = await resumeDraft();
  failWith('stall', 'uploadDocuments');
  await user.press(await button('Submit'));
  await waitFor(() => expect(standIn.uploadDocuments).toHaveBeenCalled());
  await user.press(await button('Cancel sending'));
  expect(await screen.findByText('You cancelled the sending.')).toBeVisible();
  expect(await button('Submit')).toBeEnabled();
  expect(standIn.submitRefund).not.toHaveBeenCalled();
});

test('a sending that fails after the wizard was closed is told on the draft, after a restart too', async () => {
  const { user, draft } = await resumeDraft();
  const goOn = pauseNextCall(standIn.stageRefund);
  failWith('5xx', 'uploadDocuments');
  await user.press(await button('Submit'));
  await user.press(await button('Close and keep the draft'));
  await act(async () => goOn());
  await waitFor(async () =>
    expect(await storedDrafts()).toMatchObject([{ failure: { code: 'unavailable' } }]),
  );
  await restartApp(() => lapseSession());
  await signInAt('RefundWizard', { draftId: draft.id });
  expect(await screen.findByText(UNAVAILABLE)).toBeVisible();
});

test("a sending that the app's end cut short says so", async () => {
  const { user } = await resumeDraft();
  pauseNextCall(standIn.uploadDocuments);
  await user.press(await button('Submit'));
  await waitFor(() => expect(standIn.uploadDocuments).toHaveBeenCalled());
  await restartApp();
  expect(await screen.findByText(/^The sending was interrupted/)).toBeVisible();
});

test('a 409 returns to the invoice field', async () => {
  const { user } = await resumeDraft();
  failWith('409', 'stageRefund');
  await user.press(await button('Submit'));
  await heading('The invoice');
  expect(screen.getByLabelText('Invoice number').props.accessibilityHint).toMatch(/already sent/);
});

test('after a 401 and a new sign-in, the user is back on Review', async () => {
  const { user } = await resumeDraft();
  failWith('401', 'uploadDocuments');
  await user.press(await button('Submit'));
  await button('Sign in with digital mobile key');
  await signInAt();
  expect(await button('Submit')).toBeEnabled();
  expect(standIn.stageRefund).toHaveBeenCalledTimes(1);
});

test('a file that has vanished is named and asked for again', async () => {
  const { user } = await resumeDraft();
  disk.files.clear();
  await user.press(await button('Submit'));
  await heading('Documents');
  expect(await screen.findByText(/^invoice\.pdf is no longer on this phone/)).toBeVisible();
});

test('a locked PDF that was attached offline is refused on sending, under its name', async () => {
  const { user, draft } = await resumeDraft();
  standIn.uploadDocuments.mockRejectedValue(
    new ApiError(422, { code: 'pdf_locked', field: draft.files[0].id }),
  );
  await user.press(await button('Submit'));
  expect(await screen.findByText(/^invoice\.pdf needs a password/)).toBeVisible();
});

test('a running upload counts as activity, and renews the session', async () => {
  const { user } = await resumeDraft();
  const finishUpload = pauseNextCall(standIn.uploadDocuments);
  await user.press(await button('Submit'));
  await waitFor(() => expect(standIn.uploadDocuments).toHaveBeenCalled());
  setClock(Date.now() + 2 * 60_000);
  await act(async () => standIn.uploadDocuments.mock.calls[0][2].onProgress(0.5));
  expect(standIn.refreshSession).toHaveBeenCalledTimes(1);
  await button(/invoice\.pdf.*50%/);
  await act(async () => finishUpload());
  await detail();
});
