import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { findPosition } from '../services/position';

/**
 * What the search is centred on: the `town` that the user chose, else the phone's position. When there is no
 * position, `failure` says why and `lastTown` stands in. `point` is null until there is either.
 */
export function useOrigin(lastTown) {
  const [{ position, failure }, setOutcome] = useState({});
  const [chosenTown, chooseTown] = useState(null);
  const [locating, setLocating] = useState(false);
  const mayLocate = useRef(true);

  const locate = useCallback(async () => {
    setLocating(true);
    const outcome = await findPosition();
    // After a failure only the user's tap tries again, so that nobody is asked at every visit.
    mayLocate.current = !outcome.failure;
    setOutcome(outcome);
    setLocating(false);
    return outcome;
  }, []);
  useFocusEffect(useCallback(() => void (mayLocate.current && locate()), [locate]));

  const town = chosenTown ?? (failure && lastTown) ?? null;
  return {
    town,
    point: town ? { lat: town.lat, lng: town.lng } : (position ?? null),
    failure,
    locating,
    chooseTown,
    /** Resolves to whether the search is now centred on the phone. */
    async followPhone() {
      const found = Boolean((await locate()).position);
      if (found) chooseTown(null);
      return found;
    },
  };
}
