import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { Empty } from '../../components/States.js';
import { useMyId } from '../../lib/session.js';
import { usePlayerName } from '../players/labels.js';
import { useHighlights } from './api.js';
import { DraftCard } from './DraftCard.js';
import { HighlightCard } from './HighlightCard.js';

/** Everyone's highlights, or those of the route's `playerId`. */
export function HighlightsScreen({ navigation, route }) {
  const { t } = useTranslation('highlights');
  const playerId = route.params?.playerId;
  const name = usePlayerName(playerId);
  const feed = useHighlights(playerId);
  const canPost = useMyId() === playerId || !playerId;
  const compose = () => navigation.navigate('PostHighlight');

  return (
    <Screen
      title={t('title')}
      subtitle={playerId && name}
      scroll={false}
      footer={
        canPost && <Button kind="primary" icon="add" label={t('compose')} onPress={compose} />
      }
    >
      <QueryList
        query={feed}
        refreshing={feed.isRefetching}
        onRefresh={feed.refetch}
        ListHeaderComponent={canPost ? <DraftCard onEdit={compose} /> : null}
        empty={<Empty icon="film-outline" title={t('empty')} hint={canPost && t('emptyHint')} />}
        renderRow={(highlight) => <HighlightCard highlight={highlight} />}
      />
    </Screen>
  );
}
