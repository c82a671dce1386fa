import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../theme/tokens.js';
import { Row } from './Row.js';

/** The whole row is the switch, since a bare one is too small for a thumb. */
export function SwitchRow({ title, value, onChange, ...props }) {
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      right={track}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: size.button,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.graphite,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
});
