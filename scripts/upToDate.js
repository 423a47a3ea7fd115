// Skips work whose inputs have not changed since it was last done.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './run.js';

const NOT_AN_INPUT = /^(node_modules|dist|android|ios|testing|\.expo)$|\.test\./;

const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !NOT_AN_INPUT.test(name))
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

function fingerprint(inputs, settings) {
  const hash = createHash('sha256').update(settings);
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** `stamp` is a file among the work's results, so deleting them has the work done again. */
export function unlessUpToDate({ inputs, settings = '', stamp }, work) {
  const stampFile = join(ROOT, stamp);
  const wanted = fingerprint(inputs, settings);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === wanted) return;
  work();
  writeFileSync(stampFile, wanted);
}
