import { useIsFetching, useMutation, useQueryClient } from '@tanstack/react-query';
import { isTemporary } from '../../../shared/services/apiError';
import { buzzError } from '../../../shared/services/device/haptics';
import { HOUSEHOLD_KEY } from '../../household';

const withContact = (contact) => (household) =>
  household && {
    ...household,
    members: household.members.map((member) =>
      member.id === contact.beneficiaryId ? { ...member, contact } : member,
    ),
  };

/**
 * A call that answers with a member's contact data. One whose reply was lost took effect all the same, so after a
 * failure it stays `busy`, with no `failure` yet, until the household has been asked for again.
 */
export function useContactMutation(mutationFn) {
  const client = useQueryClient();
  const mutation = useMutation({
    mutationFn,
    onSuccess: (contact) => client.setQueryData(HOUSEHOLD_KEY, withContact(contact)),
    onError: buzzError,
    onSettled: () => void client.invalidateQueries({ queryKey: HOUSEHOLD_KEY }),
  });
  const isChecking = useIsFetching({ queryKey: HOUSEHOLD_KEY }) > 0 && isTemporary(mutation.error);
  return { ...mutation, busy: mutation.isPending || isChecking, failure: isChecking ? null : mutation.error };
}
