import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { TextField } from '../../../components/TextField.js';
import { size, space } from '../../../theme/tokens.js';

export function SearchBox({ value, onClear, ...props }) {
  const { t } = useTranslation('search');
  return (
    <View style={styles.box}>
      <TextField
        bare
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LENGTH.query}
        label={t('searchPlayers')}
        value={value}
        contentStyle={styles.text}
        {...props}
      />
      <Icon name="search-outline" tone="muted" style={styles.lens} />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('clear')}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: space.lg, justifyContent: 'center' },
  text: { marginHorizontal: size.target - space.lg },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.none },
});
