// Installs the package outside the checkout, from its tarball or with `--git` from this repository's last commit,
// and runs the main job in a browser against that copy.
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PLAYWRIGHT, ROOT, runNode, runNpm, step } from './run.js';

const folder = mkdtempSync(join(tmpdir(), 'beneficiary-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

function tarball() {
  step('Packing');
  runNpm(['pack', '--loglevel=warn', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
}

const source = process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : tarball();

step('Installing the package');
writeFileSync(join(folder, 'package.json'), '{ "private": true }');
runNpm(['install', '--no-audit', '--no-fund', source], { cwd: folder });

step('Filing a refund with the installed demo');
runNode([PLAYWRIGHT, 'test', 'e2e/mainJob.spec.js'], {
  env: { BENEFICIARY_CLI: join(folder, 'node_modules/.bin/beneficiary') },
});
