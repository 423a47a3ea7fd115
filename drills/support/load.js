// Holders who send requests and operators who decide and pay them, with a ledger of all that the server acknowledged.
import assert from 'node:assert/strict';
import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { FLAGS, formatPlainAmount } from '@beneficiary/rules';
import { parse } from 'csv-parse/sync';
import { makeInvoicePdf } from '../../backend/src/testing/invoices.js';
import {
  OPERATOR,
  aFile,
  addHousehold,
  bodyOf,
  lineItem,
  refundFields,
  stageWithFile,
  transition,
  uploadFiles,
} from '../../backend/src/testing/index.js';

const SENDERS = 3;
/** Each member sends this many at once, which is more than these care types' limits allow. */
const RIVALS = 3;
const SCARCE_CARE = [
  [lineItem('DEN-SC', 3000)],
  [lineItem('DEN-SC', 6000, 2), lineItem('DEN-FI', 45_000, 10)],
  [lineItem('OPT', 7000), lineItem('OPT', 5000)],
];
const REST_MS = 100;
const RETRY_MS = 50;
const BETWEEN_RUNS_MS = 300;

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const pick = (items) => items[randomInt(items.length)];

// With a code, which is found at once. It is not the request's own, so approvals name the flags as checked.
const invoicePdf = await makeInvoicePdf();

/** A real PDF, unlike any other. */
async function distinctFile() {
  const file = await aFile({ bytes: invoicePdf });
  const comment = `\n%${randomBytes(randomInt(1000, 100_000)).toString('hex')}\n%%EOF\n`;
  return { ...file, bytes: Buffer.concat([file.bytes, Buffer.from(comment)]) };
}

export function startLoad({ db, clock, nodes, tokenOf }) {
  const ledger = [];
  const counts = { repeated: 0, repliesLost: 0, stoppedByLimit: 0, slowestMs: 0 };
  const bankRows = [];

  async function newHolder() {
    try {
      const { holder } = await addHousehold(db, { dependants: [] });
      return { ...holder, token: await tokenOf(holder) };
    } catch (error) {
      if (error.status !== 503) throw error;
      return pause(RETRY_MS).then(newHolder);
    }
  }

  /** Repeats a call, on any node, until it is answered. Only a 503 or no reply at all is tried again. */
  async function retry(token, call) {
    for (let repeated = false; ; repeated = true) {
      const startedAt = Date.now();
      const reply = await call(pick(nodes).client(token)).catch(({ cause }) => ({ status: 503, cause }));
      counts.slowestMs = Math.max(counts.slowestMs, Date.now() - startedAt);
      if (reply.status !== 503) return { ...reply, repeated };
      if (reply.cause?.code !== 'ECONNREFUSED') counts.repeated += 1;
      await pause(RETRY_MS);
    }
  }

  const retryingClient = (token) => ({ call: (call) => retry(token, (client) => client.call(call)) });

  /** False if a limit stopped it. */
  async function decide(entry, to, decision) {
    let reply = await transition(retryingClient(OPERATOR.token), entry.id, to, decision);
    if (reply.body.code === 'limit_exceeded') return false;
    if (reply.repeated && reply.body.code === 'wrong_state') {
      reply = await retry(OPERATOR.token, (client) => client.get(`/operator/refunds/${entry.id}`));
      counts.repliesLost += 1;
    }
    const { status, body } = reply;
    // A payment run may have taken an approval at once.
    const state = to === 'approved' && body.state === 'paid' ? to : body.state;
    assert.deepEqual([status, state], [200, to], JSON.stringify(body));
    entry.states.push(to);
    entry.amountRefundedCents = body.amountRefundedCents;
    return true;
  }

  async function send(holder, lineItems) {
    const fields = refundFields(holder, { lineItems, careDate: clock.today(), attemptId: randomUUID() });
    const client = retryingClient(holder.token);
    const { id, file, submit } = await stageWithFile(client, fields, await distinctFile());
    const { reference } = await bodyOf(submit());
    const entry = {
      id,
      reference,
      holder,
      files: { [file.id]: sha256(file.bytes) },
      lineItems,
      states: ['submitted'],
    };
    ledger.push(entry);

    await decide(entry, 'under_review');
    if (randomInt(4) === 0) {
      await decide(entry, 'awaiting_documents', { message: 'Send the prescription' });
      const answer = await distinctFile();
      await bodyOf(uploadFiles(client, id, [answer]));
      entry.files[answer.id] = sha256(answer.bytes);
      entry.states.push('under_review');
    }
    return entry;
  }

  async function approveOrReject(entry) {
    if (await decide(entry, 'approved', { checked: FLAGS })) return;
    counts.stoppedByLimit += 1;
    await decide(entry, 'rejected', { rejectionReason: 'The limit is used up' });
  }

  /** Starts a run, and sends every open one to the bank: a start whose reply was lost leaves one too. */
  async function payApproved() {
    const operate = (method, path, body) =>
      bodyOf(retry(OPERATOR.token, (client) => client.send(method, `/operator/payments${path}`, body)));
    await operate('POST', '');
    for (const { id } of (await operate('GET', '')).items.filter(({ paidOn }) => !paidOn)) {
      bankRows.push(...parse(await operate('GET', `/${id}/file`), { bom: true, columns: true }));
      await operate('POST', `/${id}/done`, {});
    }
  }

  /** The bank was asked for each approved amount once, and for nothing else. */
  function enterPayments() {
    const approved = ledger.filter(({ states }) => states.includes('approved'));
    assert.deepEqual(
      bankRows.map(({ reference, amount }) => `${reference} ${amount}`).sort(),
      approved.map((entry) => `${entry.reference} ${formatPlainAmount(entry.amountRefundedCents)}`).sort(),
    );
    for (const { states } of approved) states.push('paid');
    counts.payments = approved.length;
  }

  let stopping = false;
  async function keepPaying() {
    while (!stopping) await payApproved().then(() => pause(BETWEEN_RUNS_MS));
  }
  async function work() {
    while (!stopping) {
      const [holder, care] = [await newHolder(), pick(SCARCE_CARE)];
      const rivals = await Promise.all(Array.from({ length: RIVALS }, () => send(holder, care)));
      await Promise.all(rivals.map(approveOrReject));
      await pause(randomInt(REST_MS));
    }
  }
  const working = Promise.all([keepPaying(), ...Array.from({ length: SENDERS }, work)]);

  return {
    ledger,
    counts,
    async stop() {
      stopping = true;
      await working;
      // A token lasts 15 minutes, and the ledger is yet to be checked.
      for (const entry of ledger) entry.token = await tokenOf(entry.holder);
      await payApproved();
      enterPayments();
    },
  };
}
