import { cardOf } from '@basketball/functions/domain/search/card.js';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { Button } from '../../../components/Button.js';
import { AsideFigure } from '../../../components/Figure.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { joinFacts } from '../../../lib/format.js';
import { colors, space } from '../../../theme/tokens.js';
import { playerQuery } from '../api.js';
import { useBlock } from '../blocksApi.js';
import { homeOf } from '../labels.js';
import { MarkedName } from './MarkedName.js';

/** The device lists a known player with no photo or rating. Those load once the typing pauses. */
function useCard(person, isTyping) {
  const isWhole = 'bestRating' in person;
  const { data } = useQuery({ ...playerQuery(person.playerId), enabled: !isWhole && !isTyping });
  return isWhole || !data ? person : cardOf(data);
}

/** One player in the picker. Given `isChecked`, it is a checkbox. */
export function ResultRow({ person, isTyping, isBlocked, isActive, isChecked, onPress }) {
  const { t } = useTranslation('search');
  const { displayName, relation, note = relation && t(`relation.${relation}`) } = person;
  const { photoUrl, bestRating } = useCard(person, isTyping);
  const detail = joinFacts(homeOf(person), isBlocked ? t('blocked') : note);
  const look = {
    left: <Avatar name={displayName} photoUrl={photoUrl} />,
    title: <MarkedName displayName={displayName} match={person.match} />,
    detail,
    style: [styles.row, isActive && styles.active],
  };
  if (isBlocked) return <Row {...look} aside={<UnblockButton person={person} />} />;

  const isCheckbox = isChecked !== undefined;
  return (
    <Row
      {...look}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      label={joinFacts(displayName, detail, bestRating && t('bestRating', bestRating))}
      onPress={onPress}
      aside={bestRating && <AsideFigure value={bestRating.rating} label={bestRating.mode} />}
      right={
        isCheckbox && (
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isChecked ? 'accent' : 'muted'}
          />
        )
      }
    />
  );
}

function UnblockButton({ person }) {
  const { t } = useTranslation('search');
  const { setBlocked, isSaving } = useBlock(person.playerId);
  return (
    <Button
      kind="link"
      label={t('unblock')}
      aria-label={t('unblockPlayer', { name: person.displayName })}
      busy={isSaving}
      onPress={() => setBlocked(false)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
  active: { backgroundColor: colors.accentWash },
});
