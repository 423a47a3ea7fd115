// The server words a refusal for any program. These say it in the command's terms, with what to type next.
import { formatPlainAmount } from '@beneficiary/rules';
import { Refusal } from '../operatorClient.js';

const asLineOptions = ({ lineItems }) =>
  lineItems
    .map(
      ({ quantity, careTypeCode, claimedCents }) =>
        `--line "${quantity} x ${careTypeCode} ${formatPlainAmount(claimedCents)}"`,
    )
    .join(' ');

/** What can be done with a request as it stands, if anything. */
export function nextSteps({ reference, state, resendable, paymentRunId }) {
  const steps = {
    submitted: `Take it into review with \`refunds review ${reference}\`.`,
    under_review: `Decide it with \`refunds approve ${reference}\`, \`ask\` or \`reject\`.`,
    awaiting_documents: `To go on without the holder's answer: \`refunds resume ${reference} --message "…"\`.`,
    approved: paymentRunId
      ? `When the bank has paid its run: \`payments done ${paymentRunId}\`, with \`--returned ${reference}\` if it came back.`
      : `Pay it with \`payments start\`. Until then, \`refunds correct ${reference}\` can change it.`,
    rejected: resendable
      ? undefined
      : `To let it be sent again: \`refunds correct ${reference} --resendable --message "…"\`.`,
  };
  return steps[state];
}

const restate = (refund) => `Its lines, to change and give again: ${asLineOptions(refund)}`;
const payTheMost = () => ({ advice: 'Give no refund amount, and the most allowed is paid.' });

const REWORDINGS = {
  wrong_state: (refund) => ({
    advice: `${refund.reference} is ${refund.state}. ${nextSteps(refund) ?? 'That is final.'}`,
  }),
  flags_unchecked: ({ reference, flags }) => ({
    title: `${reference} is flagged`,
    advice: `\`refunds show ${reference}\` says why. Once you have looked, add: --checked ${flags.join(' ')}`,
  }),
  needs_one_line: (refund) => ({
    title: '--quantity and --amount are for a request of one line',
    advice: `${restate(refund)}\nTo pay less for a line, end it with "refund 10.00".`,
  }),
  needs_one_correction: (refund) => ({
    advice: `Add --account, --resendable, or the amounts. ${restate(refund)}`,
  }),
  invoice_exhausted: (refund) => ({
    advice:
      refund.approvedElsewhereCents < refund.invoiceTotalCents
        ? restate(refund)
        : `Reject it, or correct the others, which \`refunds show ${refund.reference}\` lists.`,
  }),
  amount_above_claimed: (refund) => ({ advice: restate(refund) }),
  amount_above_tariff: payTheMost,
  limit_exceeded: ({ reference, estimate }) =>
    estimate?.payableCents === 0
      ? { advice: `Nothing can be paid for it as claimed: \`refunds reject ${reference} --reason "…"\`.` }
      : payTheMost(),
  unknown_care_type: (refund, { field }) => ({
    title: `The care type of --line ${Number(field.split('.')[1]) + 1} is not in the tariff of ${refund.careDate}`,
    advice: `Write its code exactly as the tariff does. ${restate(refund)}`,
  }),
  required: (refund, { field }) => ({
    advice: `Add ${field === 'message' ? '--message' : '--reason'} "…". The holder reads it.`,
  }),
  no_iban: () => ({ advice: 'Ask the holder to give one in the app, and accept it with `changes accept`.' }),
};

/** Rethrows the failure of a call about request `id`, with advice where there is some. */
export async function explainFailure(client, id, error) {
  const { problem } = error;
  if (problem?.code === 'not_found') {
    throw new Refusal(problem, {
      title: `There is no request ${id}`,
      advice: 'Look for it with `refunds list --find TEXT`.',
    });
  }
  const reword = REWORDINGS[problem?.code];
  if (!reword) throw error;
  throw new Refusal(problem, reword(await client.get(`/refunds/${id}`), problem));
}
