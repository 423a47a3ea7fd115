import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';

/** Shows while files are being sent. It stands away from the button that sends, which may be tapped twice. */
export function CancelSending({ attachments: { sending, cancel } }) {
  const { t } = useTranslation();
  return sending && <Button variant="secondary" label={t('refunds.files.cancelSending')} onPress={cancel} />;
}
