// A town or a postcode, typed in full or picked from the places that it may mean.
import { singleSpaced } from '@beneficiary/rules';
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { SearchField } from '../../../shared/components/TextField';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { findTown, usePlaces } from '../hooks/useProviders';

const whereItLies = ({ name, municipality, district }) =>
  [name, district].includes(municipality) ? district : `${municipality}, ${district}`;

export function TownSearch({ onChoose }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [typed, setTyped] = useState('');
  const text = singleSpaced(typed);
  const debounced = useDebouncedValue(text);
  const places = usePlaces(debounced);
  const lookUp = useMutation({ mutationFn: findTown, onSuccess: onChoose, gcTime: 0 });
  const nothingMatches = debounced === text && !places.isFetching && places.data?.length === 0;
  // Not a mistake: the places to choose from stand below.
  const mustChoose = lookUp.error?.code === 'ambiguous_town';
  const failure = (!mustChoose && lookUp.error) || places.error || (nothingMatches && 'unknown_town');
  useAnnouncement(mustChoose && errorText(lookUp.error));

  return (
    <>
      <SearchField
        icon={MapPin}
        label={t('providers.town')}
        hint={mustChoose ? errorText(lookUp.error) : t('providers.townHint')}
        error={errorText(failure)}
        value={typed}
        onChangeText={(next) => {
          lookUp.reset();
          setTyped(next);
        }}
        onSubmitEditing={() => text && lookUp.mutate(text)}
      />
      {places.data?.length > 0 && (
        <RowGroup>
          {places.data.map((place, index) => (
            <ListRow
              key={index}
              title={place.name}
              subtitle={whereItLies(place)}
              onPress={() => onChoose(place)}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="caption" tone="secondary">
        {t('providers.placesCredit')}
      </Text>
    </>
  );
}
