import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ModeSegments } from '../../components/Segments.js';
import { useNow } from '../../hooks/useNow.js';
import { space } from '../../theme/tokens.js';
import { gameOf } from './drafts.js';
import { currentDraft, finishDraft } from './draftStore.js';
import { Matchup } from './log/Matchup.js';
import { SaveBar } from './log/SaveBar.js';
import { useGameForm } from './log/useGameForm.js';
import { useKnownGames } from './log/useKnownGames.js';
import { WhenAndWhere } from './log/WhenAndWhere.js';

export function LogGameScreen() {
  const { t } = useTranslation('games');
  const [form, knownGames, now] = [useGameForm(), useKnownGames(), useNow()];
  const [isClearing, setIsClearing] = useState(false);
  const game = gameOf(useWatch({ control: form.control }), now);
  const logging = { form, game, knownGames, now };

  const clear = () => {
    finishDraft();
    form.reset(currentDraft());
  };

  return (
    <Screen
      title={t(game.correctionOf ? 'log.correctionTitle' : 'log.title')}
      headerRight={
        <Button
          kind="link"
          label={t('log.clear')}
          onPress={() => setIsClearing(true)}
          style={styles.clear}
        />
      }
      footer={<SaveBar {...logging} />}
    >
      {Boolean(game.correctionOf) && <Notice message={t('log.correction')} />}
      <ModeSegments value={game.mode} onChange={(mode) => form.setValue('mode', mode)} />
      <Matchup {...logging} />
      <WhenAndWhere {...logging} />
      {isClearing && (
        <ConfirmSheet
          title={t('log.clearTitle')}
          message={t('log.clearMessage')}
          confirmLabel={t('log.clearConfirm')}
          onConfirm={clear}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ clear: { paddingRight: space.md } });
