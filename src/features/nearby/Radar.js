import { offsetKm } from '@basketball/functions/domain/position.js';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { Caption } from '../../components/Text.js';
import { colors, radius, size, space } from '../../theme/tokens.js';
import { mapRadiusKm } from './mapRadius.js';

const MIDDLE = size.media / 2;
const REACH = MIDDLE - size.avatarSmall / 2;
const RINGS = [1, 2, 3, 4, 5];
const CROSSHAIR = `M${MIDDLE - REACH} ${MIDDLE}h${2 * REACH}M${MIDDLE} ${MIDDLE - REACH}v${2 * REACH}`;

/** Players by distance and bearing from `centre`, north up: a map that needs no map service. */
export function Radar({ centre, players, onOpen }) {
  const { t } = useTranslation('nearby');
  const radiusKm = mapRadiusKm(players);
  const placeOf = (player) => {
    const { east, north } = offsetKm(centre, player);
    return { left: REACH * (1 + east / radiusKm), top: REACH * (1 - north / radiusKm) };
  };

  return (
    <Card role="img" accessible aria-label={t('map')} style={styles.card}>
      <View aria-hidden>
        <Svg width={size.media} height={size.media} fill="none" stroke={colors.accentHairline}>
          {RINGS.map((ring) => (
            <Circle key={ring} cx={MIDDLE} cy={MIDDLE} r={(REACH * ring) / RINGS.length} />
          ))}
          <Path d={CROSSHAIR} />
          <Circle cx={MIDDLE} cy={MIDDLE} r={size.dot / 2} fill={colors.text} />
        </Svg>
        {[...players].reverse().map((player) => (
          <Pressable
            key={player.playerId}
            tabIndex={-1}
            hitSlop={(size.target - size.avatarSmall) / 2}
            onPress={() => onOpen(player)}
            style={[styles.pin, placeOf(player)]}
          >
            <Avatar
              ringed
              name={player.displayName}
              photoUrl={player.photoUrl}
              size={size.avatarSmall}
            />
          </Pressable>
        ))}
      </View>
      <Caption centered>{t('rings', { km: radiusKm / RINGS.length })}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.none, padding: space.sm },
  pin: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.raised },
});
