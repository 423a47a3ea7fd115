import { operatorAction, parseId } from '../operatorCommand.js';
import { printLine, printTable } from '../output.js';

/** A line for each changed field. Only a change's first line names it. */
const linesOf = (change) =>
  Object.entries(change.fields).map(([field, asked], index) => ({
    change: index === 0 ? change : {},
    field,
    current: change.current[field],
    asked,
  }));

const printChanges = (changes) =>
  printTable(
    changes.flatMap(linesOf),
    {
      Id: ({ change }) => change.id,
      Member: ({ change }) => change.beneficiaryName,
      Number: ({ change }) => change.beneficiaryNumber,
      Field: ({ field }) => field,
      Now: ({ current }) => current ?? '(empty)',
      Asked: ({ asked }) => asked ?? '(empty)',
    },
    'No pending changes.',
  );

export function addChangeCommands(program) {
  const changes = program.command('changes').description("validate changes to members' contact data");

  operatorAction(changes.command('list').description('list pending changes, oldest first'), {
    run: (client) => client.listAll('/changes', {}),
    print: printChanges,
  });

  const onChange = (name) => changes.command(name).argument('<id>', "the change's id", parseId);
  const print = ({ id, state, beneficiaryName }) =>
    printLine(`${id}, for ${beneficiaryName}, is now ${state}`);

  operatorAction(onChange('accept').description('put a pending change into force'), {
    run: (client, id) => client.post(`/changes/${id}/accept`),
    print,
  });

  operatorAction(
    onChange('refuse')
      .description('drop a pending change')
      .option('--reason <text>', 'why, in words for the holder'),
    { run: (client, id, { reason }) => client.post(`/changes/${id}/refuse`, { reason }), print },
  );
}
