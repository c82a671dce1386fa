import { WALLPAPERS } from '@basketball/functions/domain/conversations.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { Inline } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radius, size, space } from '../../theme/tokens.js';
import { setWallpaper } from './inboxApi.js';
import { Wallpaper } from './Wallpaper.js';

export function WallpaperSheet({ conversation: { id, wallpaper = null }, onClose }) {
  const { t } = useTranslation('chat');
  const choice = useMutation({ mutationFn: (name) => setWallpaper(id, name), onSuccess: onClose });

  return (
    <Sheet title={t('menu.wallpaper')} onClose={onClose}>
      <Text tone="muted">{t('menu.wallpaperHint')}</Text>
      <Inline wrap gap="md" role="radiogroup" aria-label={t('menu.wallpaper')}>
        {[null, ...WALLPAPERS].map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === wallpaper}
            onPress={() => choice.mutate(name)}
            style={styles.option}
          >
            <View style={[styles.swatch, name === wallpaper && styles.chosen]}>
              <Wallpaper name={name} />
            </View>
            <Text variant="label" tone={name === wallpaper ? 'accent' : 'text'} centered>
              {t(`wallpapers.${name ?? 'none'}`)}
            </Text>
          </Touchable>
        ))}
      </Inline>
      <ErrorNotice error={choice.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minWidth: '30%', gap: space.xs },
  swatch: {
    height: 2 * size.row,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: size.line,
    borderColor: colors.hairline,
    backgroundColor: colors.groundTop,
  },
  chosen: { borderColor: colors.accent },
});
