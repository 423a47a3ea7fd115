import { operatorAction, parseCount, parseRefundId } from '../operatorCommand.js';
import { printTable } from '../output.js';

const describeDetails = ({ details }) =>
  Object.entries(details)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`)
    .join(' ');

/** The trail files a request under its id. Of all subjects, only a reference starts with an R and a digit. */
async function filedUnder(client, subject) {
  if (!/^\s*r\s*\d/i.test(subject ?? '')) return subject;
  const reference = parseRefundId(subject);
  const found = await client.listAll('/refunds', { q: reference });
  const refund = found.find((candidate) => candidate.reference === reference);
  if (!refund) throw new Error(`No request has the reference ${reference}.`);
  return refund.id;
}

export function addAuditCommand(program) {
  operatorAction(
    program
      .command('audit')
      .description('list operator actions and document reads, newest first')
      .option('--actor <actor>', 'only operator:NAME or holder:ID')
      .option(
        '--subject <subject>',
        'only this request (reference or id), payment run, change or kind of import',
      )
      .option('--limit <count>', 'how many entries', parseCount, 100),
    {
      run: async (client, { actor, subject, limit }) =>
        client.listAll('/audit', { actor, subject: await filedUnder(client, subject) }, limit),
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
