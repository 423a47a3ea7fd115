// A care type of the care date's tariff, found by its code or its words. Each one says what the member has left.
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../shared/components/SelectField';
import { useToday } from '../../../shared/hooks/useToday';
import { useCareTypeSearch } from '../hooks/useCareTypeSearch';
import { CareTypeTerms } from './CareTypeTerms';

const asOption = (careType) => ({
  value: careType.code,
  label: careType.name,
  detail: `${careType.categoryName} · ${careType.code}`,
  careType,
});

export function CareTypeSelect({ careDate, beneficiaryId, label, value, ...props }) {
  const { t } = useTranslation();
  const today = useToday();
  const { find, facts } = useCareTypeSearch({ careDate: careDate || today, beneficiaryId });
  const chosen = facts.tariff?.careTypeOn(value, facts.careDate);
  return (
    <SelectField
      label={label ?? t('common.careType')}
      value={value}
      options={chosen ? [asOption(chosen)] : []}
      find={(typed) => find(typed).map(asOption)}
      renderMore={({ careType }) => <CareTypeTerms careType={careType} facts={facts} />}
      {...props}
    />
  );
}
