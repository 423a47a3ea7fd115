import { Platform } from 'react-native';

/** Opens the way to a point in the device's own maps app, which knows where the user is. */
export const directionsLink = ({ lat, lng }) =>
  Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    web: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
