import { attachPicked } from './attaching';
import { shelvedNames, unshelve } from './fileShelf';
import { storedName } from './fileTypes';
import { leftInPicker } from './pickers';
import { loadRecords, useRecordStore } from './recordStore';

async function sweepOrphans(records) {
  const named = new Set(records.flatMap(({ files }) => files.map(storedName)));
  await Promise.all((await shelvedNames()).filter((name) => !named.has(name)).map(unshelve));
}

export async function restoreDrafts() {
  await loadRecords();
  const { records, whole } = useRecordStore.getState();
  // A record that could not be read may name any of the files. A sweep that fails is tried at the next start.
  if (whole) await sweepOrphans(Object.values(records)).catch(() => {});
  for (const { id, picking } of Object.values(records)) if (picking) attachPicked(id, leftInPicker);
}
