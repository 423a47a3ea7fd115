import { attachPicked } from './attaching';
import { deleteDraftFile, listDraftFiles } from './draftFiles';
import { loadDrafts, useDraftStore } from './draftStore';
import { storedName } from './fileTypes';
import { leftInPicker } from './pickers';
import { noteInterruption } from './sending';

async function sweepOrphans(drafts) {
  const named = new Set(drafts.flatMap(({ files }) => files.map(storedName)));
  await Promise.all((await listDraftFiles()).filter((name) => !named.has(name)).map(deleteDraftFile));
}

export async function restoreDrafts() {
  await loadDrafts();
  const { drafts, allReadable } = useDraftStore.getState();
  // A draft that could not be read may name any of the files. A sweep that fails is tried at the next start.
  if (allReadable) await sweepOrphans(Object.values(drafts)).catch(() => {});
  for (const draft of Object.values(drafts)) {
    noteInterruption(draft);
    if (draft.picking) attachPicked(draft.id, leftInPicker, draft.picking);
  }
}
