// The edit form's values, errors and sending.
import { CONTACT_FIELDS, contactChanges, formatIban, validateContactChanges } from '@beneficiary/rules';
import { useEffect, useState } from 'react';
import { useToday } from '../../../shared/hooks/useToday';
import { api } from '../../../shared/services/apiClient';
import { isTemporary } from '../../../shared/services/apiError';
import { buzzError } from '../../../shared/services/device/haptics';
import { forgetEdits, keepEdits, keptEdits } from '../services/unsentEdits';
import { useContactMutation } from './useContactMutation';

const isEmpty = (changes) => Object.keys(changes).length === 0;

export function useContactForm({ id, role, contact }) {
  const today = useToday();
  // Typing the details in force back in takes the pending change back.
  const request = useContactMutation((changes) =>
    isEmpty(changes)
      ? api.withdrawContactChange(id)
      : api.requestContactChange({ beneficiaryId: id, ...changes }),
  );
  const [edits, setEdits] = useState(() => keptEdits(id));
  const [checked, setChecked] = useState({});
  const [refusal, setRefusal] = useState(null);

  // A new change replaces the pending one, so the form starts from what was last asked for.
  const asked = { ...contact, ...contact.pending };
  const values = { ...asked, iban: asked.iban && formatIban(asked.iban), ...edits };
  const changes = contactChanges(contact, values);
  const edited = !isEmpty(contactChanges(asked, edits));
  // After a failure, the server's own copy shows whether the change arrived.
  const saved = request.isSuccess || (isTemporary(request.error) && !edited);
  const unsent = edited && !saved;
  const faults = validateContactChanges(changes, { accepted: contact, today });
  const errors = [...faults.filter(({ field }) => checked[field]), ...(request.failure?.errors ?? [])];
  const refusedField = request.failure?.errors?.some(({ field }) => CONTACT_FIELDS.includes(field));

  useEffect(() => {
    if (unsent) keepEdits(id, edits);
    else forgetEdits(id);
  }, [id, edits, unsent]);

  return {
    values,
    unsent,
    saved,
    saving: request.busy,
    /** Whether saving would leave the household's refunds with no account to go to. */
    removesHoldersIban: role === 'holder' && changes.iban === null && asked.iban !== null,
    /** Why the last Save did nothing, when no field is at fault: a code or an ApiError. */
    failure: refusal ?? (refusedField || saved ? null : request.failure),
    errorOf: (field) => errors.find((error) => error.field === field)?.code,
    check: (field) => setChecked((before) => ({ ...before, [field]: true })),
    change(field, value) {
      setEdits((before) => ({ ...before, [field]: value }));
      setChecked((before) => ({ ...before, [field]: false }));
      setRefusal(null);
      if (request.isError) request.reset();
    },
    /** Shows every fault, and returns the first field that has one. */
    checkAll() {
      setChecked(Object.fromEntries(CONTACT_FIELDS.map((field) => [field, true])));
      if (faults.length > 0) buzzError();
      return faults[0]?.field;
    },
    send: () => (edited || contact.pending ? request.mutate(changes) : setRefusal('no_changes')),
    discard: () => forgetEdits(id),
  };
}
