import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { AccentFill } from '../../components/AccentFill.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radius, size } from '../../theme/tokens.js';
import { DAYS_PER_WEEK } from './calendar.js';

/** A week of round chips. `days` are Dates, and `renderNote(day)` goes under each. */
export function DayChips({ label, days, isChecked, onPress, renderNote }) {
  return (
    <Inline role="group" aria-label={label} gap="none" spread wrap style={styles.week}>
      {days.map((day) => (
        <Stack key={day.getDay()} gap="xs" centered>
          <DayChip day={day} isChecked={isChecked(day)} onPress={() => onPress(day)} />
          {renderNote?.(day)}
        </Stack>
      ))}
    </Inline>
  );
}

/** The disc is smaller than what a thumb can hit, so neighbours never touch. */
function DayChip({ day, isChecked, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={format(day, 'EEEE')}
      onPress={onPress}
    >
      <View style={styles.disc}>
        {isChecked && <AccentFill borderRadius={radius.round} />}
        <Text variant="label" tone={isChecked ? 'onAccent' : 'text'}>
          {format(day, 'EEEEE')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones, seven thumb-sized chips need the screen's margins too.
  week: { width: '100%', minWidth: DAYS_PER_WEEK * size.target, alignSelf: 'center' },
  disc: {
    minWidth: size.day,
    minHeight: size.day,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.graphite,
  },
});
