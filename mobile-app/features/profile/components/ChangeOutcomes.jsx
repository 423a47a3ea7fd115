// What the scheme decided about the members' changes. Each stays until the holder says that they have seen it.
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Detail } from '../../../shared/components/Detail';
import { Notice } from '../../../shared/components/Notice';
import { NoticeAction } from '../../../shared/components/NoticeAction';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useCanSend } from '../../../shared/hooks/useSession';
import { api } from '../../../shared/services/apiClient';
import { useContactMutation } from '../hooks/useContactMutation';
import { ChangedFields } from './ChangedFields';

function Outcome({ name, outcome: { id, state, fields, reason, decidedAt } }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const format = useFormat();
  const canSend = useCanSend();
  const seen = useContactMutation(() => api.markOutcomeSeen(id));
  const title = t(`profile.outcomes.${state}`);
  return (
    <>
      <Notice
        announced={useIsFocused()}
        tone={state === 'accepted' ? 'success' : 'error'}
        title={title}
        text={t('profile.outcomeFor', { name, date: format.day(decidedAt) })}
      >
        <ChangedFields fields={fields} state={state} />
        {state === 'refused' && (
          <Detail label={t('profile.reason')} value={reason ?? t('profile.noReason')} />
        )}
        <NoticeAction
          label={t('profile.outcomeSeen')}
          aria-label={`${t('profile.outcomeSeen')}: ${title}, ${name}`}
          busy={seen.busy}
          disabled={!canSend}
          onPress={() => seen.mutate()}
        />
      </Notice>
      {seen.failure && <Notice tone="error" text={errorText(seen.failure)} />}
    </>
  );
}

export function ChangeOutcomes({ members = [] }) {
  // A household that 0.1.0 saved has no outcomes.
  return members.flatMap(({ fullName, contact: { outcomes = [] } }) =>
    outcomes.map((outcome) => <Outcome key={outcome.id} name={fullName} outcome={outcome} />),
  );
}
