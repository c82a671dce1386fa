import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { LinkRow } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Empty, QueryView } from '../../components/States.js';
import { formatDay, joinFacts } from '../../lib/format.js';
import { useLatestHighlights } from './api.js';
import { MEDIA_ICONS } from './Media.js';

const SHOWN = 3;

/** A player's latest posts, for their profile. */
export function PlayerHighlights({ playerId }) {
  const { t } = useTranslation('highlights');
  const { navigate } = useNavigation();
  const latest = useLatestHighlights(playerId, SHOWN + 1);
  const seeAll = (
    <Button
      kind="link"
      label={t('all')}
      onPress={() => navigate('PlayerHighlights', { playerId })}
    />
  );

  const rowOf = ({ id, mediaUrl, mediaType, caption, hidden, createdAt }) => (
    <LinkRow
      key={id}
      left={
        <Avatar icon={MEDIA_ICONS[mediaType]} photoUrl={mediaType === 'image' ? mediaUrl : null} />
      }
      title={caption || t(`types.${mediaType}`)}
      detail={joinFacts(formatDay(createdAt), hidden && t('hidden'))}
      onPress={() => navigate('Highlight', { highlightId: id })}
    />
  );

  return (
    <Section title={t('title')} action={latest.data?.length > SHOWN && seeAll}>
      <QueryView query={latest} empty={<Empty icon="film-outline" title={t('empty')} />}>
        {(highlights) => highlights.slice(0, SHOWN).map(rowOf)}
      </QueryView>
    </Section>
  );
}
