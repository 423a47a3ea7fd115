// How a request's lines stand against the amount claimed. A line with no amount yet counts as nothing.
import { sumOf } from '@beneficiary/rules';

export const centsInLines = ({ lineItems }) => sumOf(lineItems, 'claimedCents');

/** What no line has yet, or less than 0 if they have too much. Null while there is no amount to share. */
export const centsToShare = (request) =>
  request.amountClaimedCents ? request.amountClaimedCents - centsInLines(request) : null;
