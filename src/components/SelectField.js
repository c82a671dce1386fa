import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { filterOptions } from '../lib/filterOptions.js';
import { space } from '../theme/tokens.js';
import { FieldFrame, FieldButton } from './FieldFrame.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Sheet } from './Sheet.js';
import { Empty } from './States.js';
import { TextField } from './TextField.js';

/** One choice from a long, searchable list of `{ value, label }`. */
export function SelectField({ label, options, value, onChange, error, hint, disabled }) {
  const [isOpen, setIsOpen] = useState(false);
  const choose = (option) => {
    setIsOpen(false);
    onChange(option.value);
  };
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <FieldButton
        label={label}
        value={options.find((option) => option.value === value)?.label ?? value}
        icon="chevron-down"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} scroll={false} onClose={() => setIsOpen(false)}>
          <OptionList options={options} value={value} onChoose={choose} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

function OptionList({ options, value, onChoose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const matches = filterOptions(options, typed);
  return (
    <>
      <View style={styles.inset}>
        <TextField
          bare
          autoFocus
          autoCorrect={false}
          label={t('search')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => matches.length > 0 && onChoose(matches[0])}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={<Empty title={t('noMatch')} />}
        renderItem={({ item }) => (
          <Row
            title={item.label}
            right={item.value === value && <Icon name="checkmark" tone="accent" />}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg } });
