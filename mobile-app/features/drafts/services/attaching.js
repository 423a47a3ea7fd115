// A draft's files. None of this belongs to a screen, so a file is attached even if the session lapses meanwhile.
import { MAX_DOCUMENTS_PER_SENDING } from '@beneficiary/rules';
import { deleteDraftFile } from './draftFiles';
import { allDrafts, draftOf, editDraft, isLocked, markDraft, setActivity } from './draftStore';
import { storedName } from './fileTypes';
import { keepFile } from './keepFile';
import { NothingPicked, PICKERS } from './pickers';

export const MAX_PILE_FILES = 20;

const filesOf = (id) => draftOf(id)?.files ?? [];
const mostFor = ({ pile }) => (pile ? MAX_PILE_FILES : MAX_DOCUMENTS_PER_SENDING);

export const refuse = (id, refusal) =>
  markDraft(id, { refusals: [...(draftOf(id)?.refusals ?? []), refusal] });

export const dismissRefusals = (id) => markDraft(id, { refusals: [] });

/** A file with two invoices is in two drafts, and goes with the last. One that fails to go is swept at the next start. */
export function forgetFiles(files) {
  const inUse = new Set(allDrafts().flatMap((draft) => draft.files.map(({ id }) => id)));
  const unused = files.filter(({ id }) => !inUse.has(id));
  return Promise.allSettled(unused.map((file) => deleteDraftFile(storedName(file))));
}

/** Keeps what a picker gives, one file at a time, so that only one photo is in memory. */
export async function attachPicked(id, pick, purpose) {
  try {
    const picks = await pick();
    setActivity(id, { preparing: true });
    if (picks.length > 0) dismissRefusals(id);
    const unsorted = purpose.pile && picks.length > 1 && { unsorted: true };
    let kind = purpose.evidence;
    for (const picked of picks) {
      const { file, refusal } = await keepFile(picked, filesOf(id), mostFor(purpose));
      if (refusal) {
        await refuse(id, refusal);
        continue;
      }
      const evidence = { ...draftOf(id)?.evidence, ...(kind && { [kind]: file.id }) };
      kind = null;
      await editDraft(id, { files: [...filesOf(id), { ...file, ...unsorted }], evidence });
    }
  } catch (error) {
    refuse(id, { name: '', code: error instanceof NothingPicked ? error.message : 'picker_failed' });
  }
  setActivity(id, { preparing: false });
  await markDraft(id, { picking: false });
}

/**
 * `source` is `camera`, `library` or `files`. `purpose` is `{ pile: true }` for files that may be several invoices,
 * or `{ evidence: kind }` for a required document.
 */
export async function attachFiles(id, source, purpose = {}) {
  if (isLocked(id) || draftOf(id).picking) return;
  await markDraft(id, { picking: purpose });
  await attachPicked(id, () => PICKERS[source](mostFor(purpose) - filesOf(id).length), purpose);
}

/** The changes that take a file out of a draft. */
export const withoutFile = ({ files, evidence }, fileId) => ({
  files: files.filter(({ id }) => id !== fileId),
  evidence: Object.fromEntries(Object.entries(evidence).filter(([, id]) => id !== fileId)),
});

/** `changes` are saved in the same write. */
export async function removeFile(id, fileId, changes) {
  const draft = draftOf(id);
  if (await editDraft(id, { ...withoutFile(draft, fileId), ...changes })) await forgetFiles(draft.files);
}
