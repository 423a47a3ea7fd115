#!/usr/bin/env node
// Each command file imports what is heavy only inside its action, so that the others start at once.
import { createRequire } from 'node:module';
import { Command } from 'commander';
import { addAuditCommand } from './commands/audit.js';
import { addChangeCommands } from './commands/changes.js';
import { addDemoCommand } from './commands/demo.js';
import { addDocumentCommands } from './commands/documents.js';
import { addImportCommand } from './commands/import.js';
import { addMemberCommands } from './commands/members.js';
import { addPaymentCommands } from './commands/payments.js';
import { addRefundCommands } from './commands/refunds.js';
import { addServeCommand } from './commands/serve.js';
import { printFailure } from './output.js';

const COMMANDS = [
  addDemoCommand,
  addServeCommand,
  addRefundCommands,
  addPaymentCommands,
  addChangeCommands,
  addImportCommand,
  addMemberCommands,
  addDocumentCommands,
  addAuditCommand,
];

const { version, description } = createRequire(import.meta.url)('../../../package.json');
const program = new Command('beneficiary').description(description).version(version).showHelpAfterError();
for (const addCommand of COMMANDS) addCommand(program);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1));

await program.parseAsync().catch((error) => {
  printFailure(error);
  process.exitCode = 1;
});
