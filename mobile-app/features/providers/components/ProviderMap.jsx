// The listed providers as markers. The list says the same, so screen readers skip the map.
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { radius } from '../../../shared/constants/theme';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { themedStyles, useTheme } from '../../../shared/hooks/useTheme';

const KM_IN_DEGREE = 111;

// The variables that app.config.js gives to the native map. Without its key, Android crashes on the map view.
const hasMapKey = () =>
  Boolean(
    Platform.OS === 'android'
      ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY
      : process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  );

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export function ProviderMap({ centre, radiusKm, providers }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const goTo = useGoTo();
  if (!hasMapKey()) return null;

  const span = (2 * radiusKm) / KM_IN_DEGREE;
  const appearance = dark ? 'dark' : 'light';
  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        // Android reads the appearance only when it makes the map.
        key={appearance}
        userInterfaceStyle={appearance}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        region={{ ...coordinateOf(centre), latitudeDelta: span, longitudeDelta: span }}
        toolbarEnabled={false}
      >
        {providers.map((provider) => (
          <Marker
            key={provider.id}
            coordinate={coordinateOf(provider)}
            title={provider.name}
            description={provider.specialty}
            pinColor={colors.brand}
            onCalloutPress={() => goTo('ProviderDetail', { id: provider.id })}
          />
        ))}
      </MapView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { height: 220, overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.raised },
}));
