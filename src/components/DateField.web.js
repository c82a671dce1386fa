import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { colors, space, typography } from '../theme/tokens.js';
import { FieldFrame, fieldStyles } from './FieldFrame.js';

export function DateField({ label, mode, value, onChange, error, hint }) {
  // A half-typed date is no date yet, so the text is held here until the field is left.
  const [typed, setTyped] = useState(null);
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  const change = ({ target }) => {
    setTyped(target.value);
    const { date, time } = { ...parts, [mode]: target.value };
    const picked = new Date(`${date}T${time}`);
    if (!Number.isNaN(picked.getTime())) onChange(picked);
  };

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      {createElement('input', {
        type: mode,
        'aria-label': label,
        value: typed ?? parts[mode],
        onChange: change,
        onBlur: () => setTyped(null),
        style: [fieldStyles.box, typography.input, styles.input],
      })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    boxSizing: 'border-box',
    paddingHorizontal: space.md,
    color: colors.text,
    colorScheme: 'dark',
  },
});
