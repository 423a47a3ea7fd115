import { OBJECT_STORE_VARIABLES, SERVE_VARIABLES } from '../../shared/settings.js';

const describe = ([name, [, fallback]]) => `  ${name.padEnd(24)}${fallback ?? '(required)'}`;

export function addServeCommand(program) {
  program
    .command('serve')
    .description('run the real backend, on PostgreSQL and the real mobile key')
    .addHelpText(
      'after',
      [
        '\nEnvironment variables, with their defaults:',
        ...Object.entries(SERVE_VARIABLES).map(describe),
        '\nTo keep files in an S3-compatible store, and not in the database:',
        ...Object.entries(OBJECT_STORE_VARIABLES).map(describe),
      ].join('\n'),
    )
    .action(async () => (await import('../../serve/index.js')).serve());
}
