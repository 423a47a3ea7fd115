// A draft has one invoice. Files that hold others become drafts of their own, and together they are a pile: each has
// `pile: { id, number, size }`. A file that was picked among several is `unsorted` until its code, or the user, places it.
import { daysBetween, mainInvoice } from '@beneficiary/rules';
import {
  activityOf,
  allDrafts,
  draftOf,
  editDraft,
  markDraft,
  openDraft,
  saveDrafts,
  setActivity,
  withoutFile,
} from '../../drafts';
import { followInvoice, invoiceOf, invoicesIn, isMemberClear } from './readings';

export const unsortedFiles = ({ files }) => files.filter(({ unsorted }) => unsorted);
export const sortedFiles = ({ files }) => files.filter(({ unsorted }) => !unsorted);

const draftsIn = (pile) =>
  allDrafts()
    .filter((draft) => draft.pile?.id === pile.id)
    .sort((first, second) => first.pile.number - second.pile.number);

/** The draft itself and the rest of its pile, but for any that is on its way. */
export const pileAround = (draft) =>
  draft.pile ? draftsIn(draft.pile).filter(({ attemptId }) => !attemptId) : [draft];

export const nextInPile = (pile) => pile && draftsIn(pile).find((draft) => draft.pile.number > pile.number);

/** A household of one is never asked who. */
export const onlyMemberOf = (members) => (members.length === 1 ? members[0].id : null);

function addToPile(id, members) {
  const pile = draftOf(id).pile ?? { id, number: 1, size: 1 };
  const size = pile.size + 1;
  markDraft(id, { pile });
  for (const draft of draftsIn(pile)) markDraft(draft.id, { pile: { ...draft.pile, size } });
  return openDraft({ beneficiaryId: onlyMemberOf(members), pile: { ...pile, number: size, size } });
}

/** Puts a file in a draft, in place of its earlier entry if it has one there. */
function put(id, { unsorted: _unsorted, ...file }, members) {
  const draft = draftOf(id);
  const at = draft.files.findIndex((other) => other.id === file.id);
  const files =
    at < 0 ? [...draft.files, file] : draft.files.map((other, index) => (index === at ? file : other));
  return editDraft(id, { files, ...followInvoice(draft, files, members) });
}

/** Only after `put` has been saved, so that a crash leaves the file in one draft at least. */
function takeOut(id, file) {
  if (!draftOf(id)) return;
  if (!file.unsorted) setActivity(id, { movedFiles: [...activityOf(id).movedFiles, file.name] });
  editDraft(id, withoutFile(draftOf(id), file.id));
}

/** Weekly sessions have equal totals, so of the groups that a receipt could join, it takes the nearest in time. */
function groupFor(invoice, groups, readingsOf) {
  const distance = (group) => Math.abs(daysBetween(readingsOf(group)[0].date, invoice.date));
  return groups
    .filter((group) => readingsOf(group).length > 0 && mainInvoice([...readingsOf(group), invoice]))
    .sort((first, second) => distance(first) - distance(second))[0];
}

/** One reading for each invoice that can be claimed in a file. */
function distinctInvoices(readings) {
  const groups = [];
  for (const invoice of readings.filter(({ usable }) => usable)) {
    const group = groupFor(invoice, groups, (invoices) => invoices);
    if (group) group.push(invoice);
    else groups.push([invoice]);
  }
  return groups.map(mainInvoice);
}

function homeFor(id, invoice, members) {
  const draft = draftOf(id);
  const home = groupFor(invoice, pileAround(draft), ({ files }) => invoicesIn(files));
  return home?.id ?? (invoiceOf(draft) ? addToPile(id, members) : id);
}

/** Gives each invoice read in one of a draft's files its draft. */
export async function placeReading(id, file, readings, members) {
  const invoices = distinctInvoices(readings);
  if (invoices.length === 0) {
    const read = { ...file, invoice: readings[0] ?? null };
    return void markDraft(id, { files: draftOf(id).files.map((other) => (other === file ? read : other)) });
  }
  const homes = [];
  for (const invoice of invoices) {
    homes.push(homeFor(id, invoice, members));
    put(homes.at(-1), { ...file, invoice }, members);
  }
  await saveDrafts();
  if (!homes.includes(id)) takeOut(id, file);
  for (const home of homes.filter((other) => other !== id)) {
    const draft = draftOf(home);
    if (draft.step === 'member' && isMemberClear(draft, members)) markDraft(home, { step: 'care' });
  }
}

/** The user's answer about a file with no code: it goes with draft `homeId`, or without one is an invoice itself. */
export async function placeUnsorted(id, file, homeId, members) {
  const home = homeId ?? (sortedFiles(draftOf(id)).length > 0 ? addToPile(id, members) : id);
  await put(home, file, members);
  if (home !== id) takeOut(id, file);
}
