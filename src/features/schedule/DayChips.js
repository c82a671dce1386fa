import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { Inline, Stack } from '../../components/Stack.js';
import { size, space } from '../../theme/tokens.js';
import { DAYS_PER_WEEK } from './calendar.js';

/** A week of round chips. `days` are Dates, and `renderNote(day)` goes under each. */
export function DayChips({ label, days, isChecked, onPress, renderNote }) {
  return (
    <Inline role="group" aria-label={label} gap="none" spread wrap style={styles.week}>
      {days.map((day) => (
        <Stack key={day.getDay()} gap="xs" centered>
          <Chip
            text={format(day, 'EEEEE')}
            label={format(day, 'EEEE')}
            checked={isChecked(day)}
            onPress={() => onPress(day)}
            style={styles.chip}
          />
          {renderNote?.(day)}
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones, seven thumb-sized chips need the screen's margins too.
  week: { width: '100%', minWidth: DAYS_PER_WEEK * size.target, alignSelf: 'center' },
  chip: { paddingHorizontal: space.none },
});
