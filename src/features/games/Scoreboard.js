import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { FieldFrame } from '../../components/FieldFrame.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useIsCramped } from '../../components/TextRoom.js';
import { colors, glow, maxTextScale, radius, size, space, typography } from '../../theme/tokens.js';
import { sideTitle } from './labels.js';

/** Two sides' columns, each as wide as its panel of the scoreboard. */
export const Sides = (props) => <Inline gap="md" style={styles.sides} {...props} />;

function Side({ title, children }) {
  const variant = useIsCramped() ? 'label' : 'section';
  return (
    <Stack gap="sm" fill>
      <Text variant={variant} tone="muted" centered numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

/** One side's final score. The winner's is lit. */
export function Score({ title, score, won }) {
  return (
    <Side title={title}>
      <View style={[styles.panel, won && styles.lit]}>
        <Text variant="score" tone={won ? 'accent' : 'text'} centered>
          {score}
        </Text>
      </View>
    </Side>
  );
}

/** The scoreboard as two fields of a form, whose names are `own` and `other`. */
export function ScoreFields({ form: { control, setFocus }, mode, own, other, autoFocus }) {
  const { t } = useTranslation('games');
  const ours = useController({ control, name: own });
  const theirs = useController({ control, name: other });
  return (
    <FieldFrame error={(ours.fieldState.error ?? theirs.fieldState.error)?.message}>
      <Sides>
        <Side title={sideTitle('own', mode)}>
          <ScoreInput
            controller={ours}
            aria-label={t('ownScore')}
            autoFocus={autoFocus}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus(other)}
          />
        </Side>
        <Side title={sideTitle('other', mode)}>
          <ScoreInput controller={theirs} aria-label={t('otherScore')} returnKeyType="done" />
        </Side>
      </Sides>
    </FieldFrame>
  );
}

function ScoreInput({ controller: { field, fieldState }, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  const { ref, value, onChange } = field;
  return (
    <TextInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      inputMode="numeric"
      keyboardAppearance="dark"
      // On Android, this makes the second digit replace the first.
      selectTextOnFocus={Platform.OS !== 'android'}
      selectionColor={colors.accent}
      placeholder={isFocused ? '' : '–'}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={maxTextScale.score}
      style={[
        styles.panel,
        styles.input,
        isFocused && styles.lit,
        fieldState.invalid && styles.invalid,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  panel: {
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.groundBottom,
  },
  input: {
    ...typography.score,
    width: '100%',
    textAlign: 'center',
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lit: { ...glow, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
