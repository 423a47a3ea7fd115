import { SEARCH_RADII_KM } from '@beneficiary/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../shared/components/Chips';
import { SelectField } from '../../../shared/components/SelectField';
import { SearchField } from '../../../shared/components/TextField';
import { useSpecialties } from '../hooks/useProviders';

const RADII = SEARCH_RADII_KM.map((value) => ({ value, label: `${value} km` }));

export function ProviderFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { data } = useSpecialties();
  const specialties = useMemo(
    () => [
      { value: '', label: t('providers.allSpecialties') },
      ...(data ?? []).map(({ name }) => ({ value: name, label: name })),
    ],
    [data, t],
  );
  return (
    <>
      <SearchField
        label={t('providers.search')}
        value={filters.typed}
        onChangeText={(typed) => onChange({ typed })}
      />
      <SelectField
        label={t('providers.specialty')}
        options={specialties}
        value={filters.specialty}
        onChange={(specialty) => onChange({ specialty })}
      />
      <Chips
        label={t('providers.radius')}
        options={RADII}
        value={filters.radiusKm}
        onChange={(radiusKm) => onChange({ radiusKm })}
      />
    </>
  );
}
