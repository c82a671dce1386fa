import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { formatDay, formatTimeOfDay } from '../lib/format.js';
import { colors, size } from '../theme/tokens.js';
import { FieldFrame, FieldButton } from './FieldFrame.js';

/**
 * Changes the date or the time of day of `value`, as `mode` says, and keeps the other. They are two
 * fields because Android has no picker for both.
 */
export function DateField({ label, mode, value, onChange, error, hint }) {
  const picker = { mode, value, onValueChange: (_event, picked) => onChange(picked) };
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          themeVariant="dark"
          accentColor={colors.accent}
          style={styles.compact}
        />
      ) : (
        <FieldButton
          label={label}
          value={mode === 'date' ? formatDay(value) : formatTimeOfDay(value)}
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start', minHeight: size.target } });
