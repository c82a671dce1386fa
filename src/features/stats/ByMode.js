import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useIsCramped } from '../../components/TextRoom.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radius, size, space } from '../../theme/tokens.js';
import { useAllModes } from './api.js';
import { winLoss } from './labels.js';
import { isPlayed, latestOf } from './modes.js';

/** A player's five ratings as tabs, over `children(modeRating)` for the chosen one. */
export function ByMode({ playerId, firstMode, children }) {
  const { t } = useTranslation('stats');
  const [chosenMode, choose] = useState(firstMode);
  return (
    <QueryView query={useAllModes(playerId)}>
      {(modeRatings) => {
        const chosen = modeRatings.find(({ mode }) => mode === chosenMode) ?? latestOf(modeRatings);
        return (
          <>
            <View role="tablist" aria-label={t('mode')} style={styles.tabs}>
              {modeRatings.map((modeRating) => (
                <ModeTab
                  key={modeRating.mode}
                  modeRating={modeRating}
                  isChosen={modeRating === chosen}
                  onPress={() => choose(modeRating.mode)}
                />
              ))}
            </View>
            <Fragment key={chosen.mode}>{children(chosen)}</Fragment>
          </>
        );
      }}
    </QueryView>
  );
}

function ModeTab({ modeRating, isChosen, onPress }) {
  const { t } = useTranslation('stats');
  const isCramped = useIsCramped();
  return (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      label={t('standing', { replace: modeRating })}
      onPress={onPress}
      style={[styles.tab, isCramped && styles.third, isChosen && styles.chosen]}
    >
      <Text variant="label" tone={isChosen ? 'accent' : 'muted'}>
        {modeRating.mode}
      </Text>
      <Text variant="number" tone={isPlayed(modeRating) ? 'text' : 'muted'}>
        {modeRating.rating}
      </Text>
      <Text variant="tab" tone="muted">
        {winLoss(modeRating)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.none,
  },
  third: { minWidth: '33%' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
