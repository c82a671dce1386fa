import { LOCAL_RADIUS_KM, distanceKm } from '@basketball/functions/domain/position.js';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { colors, radius, size } from '../../theme/tokens.js';
import { mapRadiusKm } from './mapRadius.js';
import { Radar } from './Radar.js';

const KM_PER_DEGREE = distanceKm({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

// Google's map crashes an Android build that has no key.
const hasStreetMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function StreetMap({ centre, players, onOpen }) {
  const { t } = useTranslation('nearby');
  const span = (2 * mapRadiusKm(players)) / KM_PER_DEGREE;
  const region = { ...coordinateOf(centre), latitudeDelta: span, longitudeDelta: span };
  return (
    <View style={styles.frame}>
      <MapView
        key={JSON.stringify(region)}
        aria-label={t('map')}
        initialRegion={region}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={coordinateOf(centre)}
          radius={LOCAL_RADIUS_KM * 1000}
          strokeColor={colors.accent}
          fillColor={colors.accentWash}
        />
        {players.map((player) => (
          <Marker
            key={player.playerId}
            coordinate={coordinateOf(player)}
            title={player.displayName}
            pinColor={colors.accent}
            onPress={() => onOpen(player)}
          />
        ))}
      </MapView>
    </View>
  );
}

export const NearbyMap = hasStreetMap ? StreetMap : Radar;

const styles = StyleSheet.create({
  frame: { height: size.media, borderRadius: radius.card, overflow: 'hidden' },
});
