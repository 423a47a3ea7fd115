import { operatorAction, parseCount } from '../operatorCommand.js';
import { printTable } from '../output.js';

const describeDetails = ({ details }) =>
  Object.entries(details)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`)
    .join(' ');

export function addAuditCommand(program) {
  operatorAction(
    program
      .command('audit')
      .description('list operator actions and document reads, newest first')
      .option('--actor <actor>', 'only operator:NAME or holder:ID')
      .option('--subject <subject>', 'only this request id, change id or kind of import')
      .option('--limit <count>', 'how many entries', parseCount, 100),
    {
      run: (client, { actor, subject, limit }) => client.listAll('/audit', { actor, subject }, limit),
      print: (entries) =>
        printTable(entries, {
          When: ({ at }) => at,
          Who: ({ actor }) => actor,
          Action: ({ action }) => action,
          Subject: ({ subject }) => subject,
          Status: ({ status }) => status,
          Details: describeDetails,
        }),
    },
  );
}
