import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../../components/FieldFrame.js';
import { Icon } from '../../../components/Icon.js';
import { Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useIsCramped } from '../../../components/TextRoom.js';
import { Touchable } from '../../../components/Touchable.js';
import { useMyId } from '../../../lib/session.js';
import { colors, radius, size, space } from '../../../theme/tokens.js';
import { usePlayerName } from '../../players/labels.js';

/** One side's column: its players, whom a tap takes off, and a slot for each one missing. */
export function TeamSlots({ team: { side, title, playerIds, vacancies, error, remove }, onAdd }) {
  const { t } = useTranslation('games');
  // Stacked, a team is no longer under the title of its score.
  const isStacked = useIsCramped('columns');
  return (
    <FieldFrame label={isStacked && title} error={error}>
      <Stack gap="xs" role="group" aria-label={title}>
        {playerIds.map((playerId) => (
          <TakenSlot key={playerId} playerId={playerId} onRemove={() => remove(playerId)} />
        ))}
        {Array.from({ length: vacancies }, (_, place) => (
          <Touchable
            key={place}
            label={t(`log.add.${side}`)}
            onPress={onAdd}
            style={[styles.slot, styles.vacant]}
          >
            <Icon name="add" tone="accent" size={size.iconSmall} />
            <Text variant="label" tone="accent">
              {t('log.addShort')}
            </Text>
          </Touchable>
        ))}
      </Stack>
    </FieldFrame>
  );
}

function TakenSlot({ playerId, onRemove }) {
  const { t } = useTranslation('games');
  const name = usePlayerName(playerId);
  if (playerId === useMyId()) {
    return (
      <View style={[styles.slot, styles.mine]}>
        <Text variant="label" tone="accent" style={styles.name}>
          {name}
        </Text>
      </View>
    );
  }
  return (
    <Touchable label={t('log.remove', { name })} onPress={onRemove} style={styles.slot}>
      <Text variant="label" style={styles.name}>
        {name}
      </Text>
      <Icon name="close" tone="muted" size={size.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.graphite,
  },
  mine: { backgroundColor: colors.accentWash },
  vacant: {
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: colors.accentHairline,
    backgroundColor: colors.none,
  },
  name: { flex: 1, minWidth: 0 },
});
