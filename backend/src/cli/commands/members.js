import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { InvalidArgumentError } from 'commander';
import { isUuid } from '../../shared/uuid.js';
import { operatorAction } from '../operatorCommand.js';
import { counted, printLine, printable } from '../output.js';
import { saveDocuments } from './saveDocuments.js';

function parseMember(text) {
  if (isUuid(text.trim()) || /^\d{1,9}$/.test(text.trim())) return text.trim();
  throw new InvalidArgumentError("Give a beneficiary number, or a member's whole id.");
}

/** `member.json` is written last, so a folder without it is not a whole export. */
async function exportTo(client, name, { out }) {
  const data = await client.get(`/members/${name}/export`);
  const folder = out ?? `member-${data.member.beneficiaryNumber}`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Files already there could be another person's.
  if ((await readdir(folder)).length > 0)
    throw new Error(`${folder} is not empty. Choose another with --out.`);

  for (const request of data.requests) {
    const saved = await saveDocuments(client, request, folder, `/members/${data.member.id}`);
    request.documents = saved.map(({ savedAs, ...document }) => ({
      ...document,
      savedAs: basename(savedAs),
    }));
  }
  await writeFile(join(folder, 'member.json'), JSON.stringify(data, null, 2), { mode: 0o600 });
  return {
    folder,
    fullName: data.member.fullName,
    requestCount: data.requests.length,
    documentCount: data.requests.flatMap(({ documents }) => documents).length,
  };
}

const holdings = ({ requestCount, documentCount }) =>
  `${counted(requestCount, 'request')} and ${counted(documentCount, 'file')}`;

/** Asks on standard error, which leaves standard output to --json. */
async function isConfirmed(member) {
  const question = `Erase ${member.fullName} (${member.beneficiaryNumber}), with ${holdings(member)}, for good?`;
  process.stderr.write(`${printable(question)} Type yes: `);
  const lines = createInterface({ input: process.stdin });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  process.stdin.destroy();
  return value.trim().toLowerCase() === 'yes';
}

async function erase(client, name, { yes }) {
  const member = await client.get(`/members/${name}`);
  if (!yes && !(await isConfirmed(member)))
    throw new Error('Nothing was erased. To skip the question, give --yes.');
  return client.post(`/members/${member.id}/erase`);
}

export function addMemberCommands(program) {
  const members = program.command('members').description("export or erase one person's data");
  const onMember = (name) =>
    members.command(name).argument('<member>', 'a beneficiary number or id', parseMember);

  operatorAction(
    onMember('export')
      .description('write all that is held about a member, files included')
      .option('--out <dir>', 'a new or empty folder (default: member-NUMBER)'),
    {
      run: exportTo,
      print: (done) =>
        printLine(`Wrote the data of ${done.fullName}, with ${holdings(done)}, to ${done.folder}`),
    },
  );

  operatorAction(
    onMember('erase')
      .description("erase a retired member's personal data and files, once nothing is unpaid")
      .option('--yes', 'do not ask first'),
    {
      run: erase,
      print: (member) =>
        printLine(`Erased ${member.fullName}, with ${holdings(member)}. The amounts stay in the totals.`),
    },
  );
}
