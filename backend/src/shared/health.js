import { busy } from './errors.js';
import { tempFileOnDisk } from './tempFiles.js';

// Anyone may ask, so what writes is tried only this often.
const FRESH_MS = 2000;

// Changes nothing, but is refused wherever a real change would be.
const TRY_WRITING = 'delete from sessions where false';
const TRIAL_KEY = 'health';

async function tryTempFolder() {
  const file = await tempFileOnDisk();
  await file.append(Buffer.alloc(1)).finally(file.close);
}

/** → `assertHealthy()`, which throws a 503 unless a request could be stored now. */
export function createHealthCheck({ db, objectStore }) {
  let lastTry;
  function tryUploading() {
    lastTry ??= Promise.all([tryTempFolder(), objectStore?.put(TRIAL_KEY, Buffer.from('ok'))]).finally(() =>
      setTimeout(() => (lastTry = null), FRESH_MS).unref(),
    );
    return lastTry;
  }
  return () =>
    Promise.all([db.query(TRY_WRITING), tryUploading()]).catch((error) => {
      throw busy(error.cause ?? error);
    });
}
