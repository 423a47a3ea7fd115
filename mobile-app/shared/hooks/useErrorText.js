import { useTranslation } from 'react-i18next';
import { isTemporary } from '../services/apiError';

/** Gives a function that words an error code, or an ApiError, for the user; undefined for no error. */
export function useErrorText() {
  const { t } = useTranslation();
  return (error, values) => {
    if (!error) return undefined;
    if (isTemporary(error)) return t('errors.unavailable');
    return t([`errors.${error.code ?? error}`, 'errors.unexpected'], values);
  };
}
