import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';

export const phoneLink = (number) => `tel:${number.replace(/[^\d+]/g, '')}`;

/** Opens links in other apps. `failure` is the notice to show when no app can, as with a call on a tablet. */
export function useOpenLink() {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);

  function open(url) {
    setFailed(false);
    openURL(url).catch(() => setFailed(true));
  }
  return { open, failure: failed && <Notice tone="error" text={t('common.noAppForLink')} /> };
}
