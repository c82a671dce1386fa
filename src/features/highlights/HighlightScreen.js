import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { Empty, QueryView } from '../../components/States.js';
import { useHighlight } from './api.js';
import { HighlightCard } from './HighlightCard.js';

export function HighlightScreen({ navigation, route }) {
  const { t } = useTranslation('highlights');
  return (
    <Screen
      title={t('one')}
      footer={<Button label={t('more')} onPress={() => navigation.navigate('Highlights')} />}
    >
      <QueryView
        query={useHighlight(route.params.highlightId)}
        empty={<Empty icon="eye-off-outline" title={t('refusals.highlight-gone')} />}
      >
        {(highlight) => <HighlightCard highlight={highlight} />}
      </QueryView>
    </Screen>
  );
}
