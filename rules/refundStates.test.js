import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  PENDING_STATES,
  REFUND_STATES,
  SENT_STATES,
  USED_STATES,
  canTransition,
  movementKind,
  validateDecision,
} from './refundStates.js';

const transitionsOf = (actor) =>
  REFUND_STATES.flatMap((from) =>
    REFUND_STATES.filter((to) => canTransition(from, to, actor)).map((to) => `${from} > ${to}`),
  );

test('only these transitions exist', () => {
  assert.deepEqual(transitionsOf('holder'), ['draft > submitted', 'awaiting_documents > under_review']);
  assert.deepEqual(transitionsOf('operator'), [
    'submitted > under_review',
    'under_review > awaiting_documents',
    'under_review > approved',
    'under_review > rejected',
    'approved > paid',
  ]);
  assert.equal(canTransition('lost', 'paid', 'operator'), false);
});

test('a sent request is pending, used or rejected', () => {
  assert.deepEqual([...PENDING_STATES, ...USED_STATES, 'rejected'], SENT_STATES);
});

test('each state writes its kind of movement', () => {
  assert.deepEqual(
    ['submitted', 'approved', 'paid'].map((state) => movementKind(state)),
    ['submitted', 'state_change', 'payment'],
  );
  assert.equal(movementKind('submitted', 'account_changed'), 'state_change');
});

test('a decision carries what the holder needs to know', () => {
  const faults = (decision) => validateDecision(decision).map(({ field, code }) => `${field} ${code}`);
  assert.deepEqual(faults({ to: 'awaiting_documents', message: ' ' }), ['message required']);
  assert.deepEqual(faults({ to: 'rejected', message: 'No' }), ['rejectionReason required']);
  assert.deepEqual(faults({ to: 'approved' }), []);
});
