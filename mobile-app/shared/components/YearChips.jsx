// Switches between the latest `count` years, newest first.
import { useTranslation } from 'react-i18next';
import { useThisYear } from '../hooks/useToday';
import { Chips } from './Chips';

export function YearChips({ count = 2, ...props }) {
  const { t } = useTranslation();
  const thisYear = useThisYear();
  const options = Array.from({ length: count }, (_, yearsAgo) => ({
    value: thisYear - yearsAgo,
    label: String(thisYear - yearsAgo),
  }));
  return <Chips label={t('common.year')} options={options} {...props} />;
}
