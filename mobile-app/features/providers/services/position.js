// Where the phone is. A position may never arrive, so the wait for it is bounded.
import * as Location from 'expo-location';

const WAIT_MS = 8_000;
const RECENT_MS = 2 * 60_000;
const STILL_USEFUL_MS = 60 * 60_000;

// About 100 metres: enough to order providers, and not enough to name a door.
const blurred = (degrees) => Number(degrees.toFixed(3));

const lastKnown = (maxAge) => Location.getLastKnownPositionAsync({ maxAge }).catch(() => null);

function current() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), WAIT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Resolves to `{ position: { lat, lng } }`, or to `{ failure }`, which is `denied` or `unavailable`. */
export async function findPosition() {
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  if (!permission?.granted) return { failure: 'denied' };
  const found = (await lastKnown(RECENT_MS)) ?? (await current()) ?? (await lastKnown(STILL_USEFUL_MS));
  if (!found) return { failure: 'unavailable' };
  return { position: { lat: blurred(found.coords.latitude), lng: blurred(found.coords.longitude) } };
}
