import { Image, StyleSheet, View } from 'react-native';
import { MediaStore } from '../services/MediaStore.js';
import { colors, glow, radius, size as sizes } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const initialsOf = (name) =>
  name
    .split(' ')
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** A photo, or initials where this device can't open one. */
export function Avatar({
  name = '',
  photoUrl,
  uri = MediaStore.sourceOf(photoUrl),
  icon = 'person-outline',
  size = sizes.avatar,
  ringed,
}) {
  const lettering = { fontSize: size * 0.36, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }, ringed && styles.ringed]}>
      {uri ? (
        <Image source={{ uri }} style={styles.photo} />
      ) : (
        <Text variant="heading" tone="accent" allowFontScaling={false} style={lettering}>
          {initialsOf(name) || <Icon name={icon} tone="accent" size={lettering.lineHeight} />}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentWash,
  },
  ringed: { ...glow, borderWidth: sizes.line, borderColor: colors.accent },
  photo: { width: '100%', height: '100%', borderRadius: radius.round },
});
