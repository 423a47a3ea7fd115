// A care type, found by its name or its category.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../shared/components/SelectField';

export function CareTypeSelect({ careTypes, ...props }) {
  const { t } = useTranslation();
  const options = useMemo(
    () => careTypes.map(({ code, name, category }) => ({ value: code, label: name, detail: category })),
    [careTypes],
  );
  return <SelectField label={t('common.careType')} options={options} {...props} />;
}
