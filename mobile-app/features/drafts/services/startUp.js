import { attachPicked } from './attaching';
import { deleteDraftFile, discardCopy, listCopies, listDraftFiles } from './draftFiles';
import { loadDrafts, useDraftStore } from './draftStore';
import { storedName } from './fileTypes';
import { leftInPicker } from './pickers';
import { noteInterruption } from './sending';

async function sweepOrphans(drafts) {
  const named = new Set(drafts.flatMap(({ files }) => files.map(storedName)));
  await Promise.all((await listDraftFiles()).filter((name) => !named.has(name)).map(deleteDraftFile));
}

/** An ended app leaves the pickers' copies behind. They go last, since a photo that Android kept is read from one. */
async function finishPicking(drafts) {
  const leftovers = listCopies().catch(() => []);
  const interrupted = drafts.filter(({ picking }) => picking);
  await Promise.all(interrupted.map(({ id, picking }) => attachPicked(id, leftInPicker, picking)));
  await Promise.allSettled((await leftovers).map(async (uri) => discardCopy(uri)));
}

export async function restoreDrafts() {
  await loadDrafts();
  const { drafts, allReadable } = useDraftStore.getState();
  // A draft that could not be read may name any of the files. A sweep that fails is tried at the next start.
  if (allReadable) await sweepOrphans(Object.values(drafts)).catch(() => {});
  Object.values(drafts).forEach((draft) => noteInterruption(draft));
  finishPicking(Object.values(drafts));
}
