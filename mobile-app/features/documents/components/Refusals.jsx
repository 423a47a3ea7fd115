// Why files that were picked are not attached. They stay until the user has acknowledged them.
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { NoticeAction } from '../../../shared/components/NoticeAction';
import { useErrorText } from '../../../shared/hooks/useErrorText';

export function Refusals({ attachments: { refusals, dismissRefusals } }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return refusals.map(({ code, ...values }, index) => (
    <Notice key={index} tone="error" text={errorText(code, values)}>
      {index === refusals.length - 1 && (
        <NoticeAction label={t('refunds.files.understood')} onPress={dismissRefusals} />
      )}
    </Notice>
  ));
}
