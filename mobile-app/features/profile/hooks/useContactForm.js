// The edit form's values, errors and sending.
import { CONTACT_FIELDS, contactChanges, formatIban, validateContactChanges } from '@beneficiary/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useToday } from '../../../shared/hooks/useToday';
import { api } from '../../../shared/services/apiClient';
import { buzzError, buzzSuccess } from '../../../shared/services/device/haptics';
import { HOUSEHOLD_KEY } from '../../household';

const isEmpty = (changes) => Object.keys(changes).length === 0;

function useRequestChange(beneficiaryId) {
  const client = useQueryClient();
  const withContact = (contact) => (household) =>
    household && {
      ...household,
      members: household.members.map((member) =>
        member.id === beneficiaryId ? { ...member, contact } : member,
      ),
    };
  return useMutation({
    mutationFn: (changes) => api.requestContactChange({ beneficiaryId, ...changes }),
    onSuccess(contact) {
      buzzSuccess();
      client.setQueryData(HOUSEHOLD_KEY, withContact(contact));
    },
    onError: buzzError,
    // Also after a failure, since a change whose reply was lost is pending all the same.
    onSettled: () => void client.invalidateQueries({ queryKey: HOUSEHOLD_KEY }),
  });
}

export function useContactForm({ id, contact }) {
  const today = useToday();
  const request = useRequestChange(id);
  const [edits, setEdits] = useState({});
  const [checked, setChecked] = useState({});
  const [refusal, setRefusal] = useState(null);

  // A new change replaces the pending one, so the form starts from what was last asked for.
  const asked = { ...contact, ...contact.pending };
  const values = { ...asked, iban: asked.iban && formatIban(asked.iban), ...edits };
  const changes = contactChanges(contact, values);
  const edited = !isEmpty(contactChanges(asked, edits));
  const faults = validateContactChanges(changes, today);
  const errors = [...faults.filter(({ field }) => checked[field]), ...(request.error?.errors ?? [])];
  const refusedField = request.error?.errors?.some(({ field }) => CONTACT_FIELDS.includes(field));

  return {
    values,
    edited,
    saving: request.isPending,
    saved: request.isSuccess,
    /** Why the last Save did nothing, when no field is at fault: a code or an ApiError. */
    failure: refusal ?? (refusedField ? null : request.error),
    errorOf: (field) => errors.find((error) => error.field === field)?.code,
    check: (field) => setChecked((before) => ({ ...before, [field]: true })),
    change(field, value) {
      setEdits((before) => ({ ...before, [field]: value }));
      setChecked((before) => ({ ...before, [field]: false }));
      setRefusal(null);
      if (request.isError) request.reset();
    },
    /** Sends the change, or returns the first field that stops it. */
    save() {
      setChecked(Object.fromEntries(CONTACT_FIELDS.map((field) => [field, true])));
      if (faults.length > 0) buzzError();
      else if (!edited) setRefusal('no_changes');
      else if (isEmpty(changes)) setRefusal('change_not_withdrawn');
      else request.mutate(changes);
      return faults[0]?.field;
    },
  };
}
