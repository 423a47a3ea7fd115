import { buildApp } from '../app.js';
import { createClock } from '../shared/clock.js';
import { openDatabase } from '../shared/database/index.js';
import { listen, stopOnSignal } from '../shared/listen.js';
import { createLog } from '../shared/log.js';
import { readServeSettings } from '../shared/settings.js';

const settings = readServeSettings(process.env);
const log = createLog(settings.logLevel);

// Node's own report would print the error's message and properties, which may hold a row.
process.on('uncaughtException', (err) => {
  log.fatal({ err }, 'crashed');
  process.exit(1);
});

try {
  const db = await openDatabase({ url: settings.databaseUrl, poolSize: settings.poolSize });
  const app = await buildApp({ db, clock: createClock(settings), settings, log });
  const listening = listen(app, db, settings);
  stopOnSignal(async () => (await listening).stop());
  await listening;
} catch ({ message }) {
  process.send({ failure: message }, () => process.exit(1));
}
