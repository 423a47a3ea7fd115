// Says what the search is centred on, and changes it: to a town, or back to the phone's position.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { TownSearch } from './TownSearch';

/** With its district, since names repeat. */
export const townName = ({ name, district }) => (name === district ? name : `${name}, ${district}`);

export function OriginPicker({ origin }) {
  const { t } = useTranslation();
  const [changing, setChanging] = useState(false);
  const { town, point, failure } = origin;
  const mustChoose = !point && Boolean(failure);
  const phoneTitle = t(point ? 'providers.nearYou' : 'providers.locating');

  function choose(place) {
    origin.chooseTown(place);
    setChanging(false);
  }
  return (
    <>
      {!mustChoose && (
        <Card flush>
          <ListRow
            icon={town ? MapPin : LocateFixed}
            title={town ? t('providers.nearTown', { town: townName(town) }) : phoneTitle}
            aria-expanded={changing}
            trailing={
              <Text variant="label" tone="primary">
                {t(changing ? 'common.cancel' : 'providers.change')}
              </Text>
            }
            onPress={() => setChanging(!changing)}
          />
        </Card>
      )}
      {(changing || mustChoose) && (
        <>
          {failure && !origin.locating && <Notice announced text={t(`providers.failures.${failure}`)} />}
          <TownSearch onChoose={choose} />
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('providers.useLocation')}
            busy={origin.locating}
            onPress={async () => (await origin.followPhone()) && setChanging(false)}
          />
        </>
      )}
    </>
  );
}
