import { MODES } from '@basketball/functions/domain/modes.js';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radius, size, space } from '../theme/tokens.js';
import { AccentFill } from './AccentFill.js';
import { Text } from './Text.js';
import { useIsCramped } from './TextRoom.js';
import { Touchable } from './Touchable.js';

// More than this go three to a line, so that none is left on a line of its own.
const MOST_WORDS_WHEN_CRAMPED = 4;

/** One choice among a few `options` of `{ value, label }`: underlined, or lit in a `boxed` track. */
export function Segments({ label, options, value, onChange, boxed }) {
  const isGrid = useIsCramped() && !boxed && options.length > MOST_WORDS_WHEN_CRAMPED;
  const chosenTone = boxed ? 'onAccent' : 'accent';
  const mark = boxed ? (
    <AccentFill borderRadius={radius.field} />
  ) : (
    <LinearGradient {...gradients.accent} style={styles.underline} />
  );
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.bar, boxed ? styles.track : styles.ruled]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isGrid && styles.threeToALine]}
          >
            {isChosen && mark}
            <Text variant="label" tone={isChosen ? chosenTone : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The five modes, after any `leading` options. */
export function ModeSegments({ leading = [], ...props }) {
  const { t } = useTranslation();
  const modes = MODES.map((mode) => ({ value: mode, label: mode }));
  return <Segments boxed label={t('mode')} options={[...leading, ...modes]} {...props} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  ruled: { borderBottomWidth: size.hairline, borderColor: colors.hairline },
  track: { borderRadius: radius.field, backgroundColor: colors.glass },
  segment: { flexGrow: 1, paddingHorizontal: space.xs },
  threeToALine: { minWidth: '26%' },
  underline: { position: 'absolute', left: 0, right: 0, bottom: -size.hairline, height: size.line },
});
