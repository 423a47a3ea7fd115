import { MAX_DOCUMENTS_PER_SENDING } from '@beneficiary/rules';
import { useEffect, useState } from 'react';
import { useCanSend } from '../../../shared/hooks/useSession';
import { attachFiles, readInvoice, removeFile } from '../services/attaching';
import { fileUri } from '../services/draftFiles';
import { activityOf, addDraft, draftOf, setActivity, useDraftStore } from '../services/draftStore';
import { answerId, sendAnswer } from '../services/sending';
import { useDraftField, useSendingState } from './useDrafts';

const NO_FILES = [];

/** Has each new file read as soon as there is a connection. A file that has been read has an `invoice`, or null. */
export function useInvoiceReading(id) {
  const files = useDraftField(id, 'files');
  const canSend = useCanSend();
  useEffect(() => {
    if (!canSend) return;
    for (const file of files ?? NO_FILES) if (file.invoice === undefined) readInvoice(id, file);
  }, [id, files, canSend]);
}

/**
 * A draft's files, each `{ id, name, mimeType, sizeBytes }`.
 *
 * - `attach(source)` takes `camera`, `library` or `files`; `remove(fileId)`.
 * - `refusals`: `[{ name, code }]` since the last pick, to word with `errorText(code, { name })`.
 * - `preparing`: a photo is being compressed. `beingRead`: the ids of files that await their invoice reading.
 * - `progress`: from 0 to 1 by file id, while `sending`.
 * - `full`, `locked`, `unconfirmed`, `sent`.
 */
export function useAttachments(id) {
  const files = useDraftField(id, 'files') ?? NO_FILES;
  const { refusals, preparing, beingRead, progress } = useDraftStore((state) => activityOf(id, state));
  return {
    ...useSendingState(id),
    ...{ files, refusals, preparing, beingRead, progress },
    full: files.length >= MAX_DOCUMENTS_PER_SENDING,
    attach: (source) => attachFiles(id, source),
    remove: (fileId) => removeFile(id, fileId),
    dismissRefusals: () => setActivity(id, { refusals: [] }),
  };
}

/** The same for the saved answer to a request's Awaiting documents, with `send()`: see `sendAnswer`. */
export function useAnswer(refundId) {
  const id = answerId(refundId);
  useInvoiceReading(id);
  const { sent: _ofAnEarlierAnswer, ...attachments } = useAttachments(id);
  function attach(source) {
    if (!draftOf(id)) addDraft({ id, kind: 'answer', refundId });
    return attachments.attach(source);
  }
  return { ...attachments, attach, send: () => sendAnswer(refundId) };
}

/** Where an Image finds an attached file: undefined at first, and null if the file is gone. */
export function useFileUri({ id, mimeType }) {
  const [uri, setUri] = useState();
  useEffect(() => {
    fileUri({ id, mimeType }).then(setUri, () => setUri(null));
  }, [id, mimeType]);
  return uri;
}
