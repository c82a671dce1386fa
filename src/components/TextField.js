import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { size, typography } from '../theme/tokens.js';
import { FieldFrame } from './FieldFrame.js';

/** With `bare`, the label is the placeholder, as in a search box. Other props are TextInput's. */
export function TextField({ label, bare, error, hint, fill, style, ...props }) {
  return (
    <FieldFrame label={bare ? undefined : label} error={error} hint={hint} fill={fill}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        placeholder={bare ? label : undefined}
        keyboardAppearance="dark"
        error={Boolean(error)}
        style={[typography.input, !props.multiline && styles.line, style]}
        {...props}
      />
    </FieldFrame>
  );
}

/** A TextField that a react-hook-form `control` holds. */
export function FormTextField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { onChange, name: _name, ...input } = field;
  return (
    <TextField {...input} onChangeText={onChange} error={fieldState.error?.message} {...props} />
  );
}

const styles = StyleSheet.create({ line: { height: size.button } });
