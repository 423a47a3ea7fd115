import { MAX_DOCUMENTS_PER_SENDING } from '@beneficiary/rules';
import { useEffect, useState } from 'react';
import { useCanSend } from '../../../shared/hooks/useSession';
import { attachFiles, dismissRefusals, removeFile } from '../services/attaching';
import { fileUri } from '../services/draftFiles';
import {
  activityOf,
  addDraft,
  draftOf,
  hasUnreadyFiles,
  isLocked,
  useDraftStore,
} from '../services/draftStore';
import { isUnread, markAsRead, readFiles, retryReading } from '../services/reading';
import { answerId, cancelSending } from '../services/sending';
import { useDraftField, useSendingState } from './useDrafts';

const NONE = [];

const useActivity = (id, field) => useDraftStore((state) => activityOf(id, state)[field]);

/** Has new files read as soon as they are all on the phone and there is a connection: see `readFiles`. */
export function useInvoiceReading(id, onRead) {
  const files = useDraftField(id, 'files');
  const failed = useActivity(id, 'readingFailedFor');
  const busy = useDraftStore((state) => activityOf(id, state).preparing || isLocked(id, state));
  const canSend = useCanSend();
  useEffect(() => {
    if (canSend) retryReading(id);
  }, [id, canSend]);
  useEffect(() => {
    if (canSend && !busy) readFiles(id, onRead);
  }, [id, files, failed, busy, canSend, onRead]);
}

/**
 * A draft's files, each `{ id, name, mimeType, sizeBytes }`.
 *
 * - `attach(source, purpose)`: see `attachFiles`. `remove(fileId)`.
 * - `refusals`: `[{ name, code }]`, kept until `dismissRefusals()` or the next pick.
 * - `unready`: nothing can be sent yet, since a picker is open, or a file is `preparing` or `reading`.
 * - `unreadable`: the files whose reading failed, for `retryReading()`.
 * - `progress`: from 0 to 1 by file id, while `sending`; `cancel()`.
 * - `full`, and what `useSendingState` gives.
 */
export function useAttachments(id) {
  const files = useDraftField(id, 'files') ?? NONE;
  const refusals = useDraftField(id, 'refusals') ?? NONE;
  const { preparing, readingFailedFor, movedFiles, progress } = useDraftStore((state) =>
    activityOf(id, state),
  );
  const unread = files.filter(isUnread);
  const unreadable = unread.filter((file) => readingFailedFor.includes(file.id));
  const reading = useCanSend() && unread.length > unreadable.length;
  return {
    ...useSendingState(id),
    ...{ files, refusals, preparing, reading, unreadable, movedFiles, progress },
    unready: useDraftStore((state) => hasUnreadyFiles(id, state)),
    full: files.length >= MAX_DOCUMENTS_PER_SENDING,
    attach: (source, purpose) => attachFiles(id, source, purpose),
    remove: (fileId) => removeFile(id, fileId),
    dismissRefusals: () => dismissRefusals(id),
    retryReading: () => retryReading(id),
    cancel: () => cancelSending(id),
  };
}

/** The same for the saved answer to a request's Awaiting documents. `open()` gives its id, to send it by. */
export function useAnswer(refundId) {
  const id = answerId(refundId);
  useInvoiceReading(id, markAsRead);
  const { sent: _ofAnEarlierAnswer, ...attachments } = useAttachments(id);
  const open = () => draftOf(id)?.id ?? addDraft({ id, kind: 'answer', refundId });
  return { ...attachments, open, attach: (source) => attachFiles(open(), source) };
}

/** Where an Image finds an attached file: undefined at first, and null if the file is gone. */
export function useFileUri({ id, mimeType }) {
  const [uri, setUri] = useState();
  useEffect(() => {
    fileUri({ id, mimeType }).then(setUri, () => setUri(null));
  }, [id, mimeType]);
  return uri;
}
