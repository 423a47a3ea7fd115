import { allowLongStatements } from '../../shared/database/index.js';
import { invalid, Problem } from '../../shared/errors.js';
import { lockAllUsage } from '../limits/index.js';
import { fault, MAX_FAULTS } from './faults.js';
import { KINDS } from './kinds/index.js';
import { lockImports } from './locks.js';
import { planChanges, writeChanges } from './merging/merge.js';
import { crossCheck, findWarnings, stageRows } from './merging/stage.js';
import { withSpooledRows } from './parsing/spool.js';

function refusal(faults) {
  const listed = faults.toSorted((first, second) => first.row - second.row).slice(0, MAX_FAULTS);
  const count = faults.length >= MAX_FAULTS ? `${MAX_FAULTS} or more faults` : `${faults.length} faults`;
  const [{ row, field, message }] = listed;
  const first = `Line ${row}${field ? `, ${field}` : ''}: ${message}`;
  return invalid(
    listed,
    `Nothing was imported. ${faults.length > 1 ? `The file has ${count}. ` : ''}${first}`,
  );
}

/** The settings, such as the scheme's time zone, last until the commit. */
async function beginImport(tx, clock, actor) {
  await allowLongStatements(tx);
  await tx.exec(`
    set local work_mem = '64MB';
    set local max_parallel_workers_per_gather = 0;
    set local lock_timeout = 0;
    set local idle_in_transaction_session_timeout = '5min'`);
  await lockImports(tx);
  await tx.query(
    `select set_config('TimeZone', $1, true), set_config('import.now', $2, true),
       set_config('import.actor', $3, true)`,
    [clock.timeZone, clock.instant(), actor],
  );
}

async function mergeFile(tx, kind, file, dryRun) {
  await stageRows(tx, kind, file);
  if (kind.holdsApprovalsFrom === 'checking') await lockAllUsage(tx);
  const faults = [...file.faults, ...(await crossCheck(tx, kind, { hasEveryRow: file.faults.length === 0 }))];
  if (faults.length > 0) throw refusal(faults);
  if (kind.target.replacesAll && file.rowCount === 0) throw refusal([fault('no_rows', 1)]);

  const counts = await planChanges(tx, kind.target);
  const unchanged = file.rowCount - counts.added - counts.updated;
  const [{ kept }] = kind.kept
    ? await tx.query(`select count(*) as kept from (${kind.kept}) found`)
    : [{ kept: 0 }];
  const warnings = [
    ...file.ignoredColumns.map((heading) => `The column "${heading}" is unknown, and was left out.`),
    ...(await findWarnings(tx, kind)),
  ];
  if (!dryRun) {
    if (kind.holdsApprovalsFrom === 'writing') await lockAllUsage(tx);
    await writeChanges(tx, kind.target, counts);
  }
  return { rows: file.rowCount, ...counts, unchanged, kept, warnings };
}

function explainRace(error) {
  if (error.constraint !== 'refunds_one_per_invoice') throw error;
  const title =
    'Nothing was imported. One of the invoices was sent from the app meanwhile: import again to see which.';
  throw new Problem(409, 'duplicate_invoice', title);
}

/**
 * Imports a whole file or none of it. `source` is an iterable of its bytes, and `dates` one of DATE_ORDERS.
 * `onMerged(tx, summary)` runs in the import's transaction. Resolves to the summary, or rejects with a 422.
 */
export function importCsv({ db, clock }, { kind: kindName, source, dates, actor, dryRun = false, onMerged }) {
  return withSpooledRows({ kindName, dates }, source, async (file) => {
    const { faults, rowCount, sha256 } = file;
    const cannotBeStaged = rowCount === 0 || faults.some(({ code }) => code === 'date_order_unknown');
    if (faults.length >= MAX_FAULTS || (faults.length > 0 && cannotBeStaged)) throw refusal(faults);

    return db
      .transaction(async (tx) => {
        await beginImport(tx, clock, actor);
        const counts = await mergeFile(tx, KINDS[kindName], file, dryRun);
        const summary = { kind: kindName, dryRun, ...counts, sha256 };
        await onMerged?.(tx, summary);
        return summary;
      })
      .catch(explainRace);
  });
}
