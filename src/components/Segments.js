import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, size, space } from '../theme/tokens.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One choice among a few `options` of `{ value, label }`. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text variant="label" tone={isChosen ? 'accent' : 'muted'} centered>
              {option.label}
            </Text>
            {isChosen && <LinearGradient {...gradients.accent} style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.xs },
  underline: { position: 'absolute', left: 0, right: 0, bottom: -size.hairline, height: size.line },
});
