import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Unanswered } from '../../../components/States.js';
import { keepListing } from '../knownPeople.js';
import { ResultRow } from './ResultRow.js';
import { SearchBox } from './SearchBox.js';
import { ActiveRowAnnouncement, NoRows, SearchStatus } from './SearchState.js';
import { useActiveRow } from './useActiveRow.js';
import { useMoreOnScroll } from './useMoreOnScroll.js';
import { usePlayerSearch } from './usePlayerSearch.js';

// In screens. A known player's row reads their profile, so few are drawn out of sight.
const DRAWN_WINDOW = 3;

/**
 * Finds any player. `suggestions` of `{ playerId, note }` come before the people you know. Given
 * `checkedIds`, the rows are checkboxes. `beforeTyping` shows under the empty text box.
 */
export function PlayerPicker({
  suggestions = [],
  excludedIds = [],
  checkedIds,
  onPick,
  beforeTyping,
}) {
  const { t } = useTranslation('search');
  const [typed, setTyped] = useState('');
  const boxRef = useRef(null);
  const listRef = useRef(null);
  const search = usePlayerSearch(typed, { suggestions, excludedIds });
  const { rows, found, atHand } = search;
  const { active, onKeyPress, reset } = useActiveRow(rows, listRef);
  const onEndReached = useMoreOnScroll(search);
  const hasMore = search.status === 'done' && found.hasNextPage;

  function type(text) {
    setTyped(text);
    reset();
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function startOver() {
    type('');
    boxRef.current.focus();
  }

  function pick(person) {
    if (atHand.isBlocked(person.playerId)) return;
    if (checkedIds && typed) startOver();
    keepListing(person);
    onPick(person.playerId);
  }

  return (
    <>
      <SearchBox
        ref={boxRef}
        value={typed}
        onChangeText={type}
        onClear={startOver}
        onKeyPress={onKeyPress}
        blurOnSubmit={!active}
        onSubmitEditing={() => active && pick(active)}
      />
      <ActiveRowAnnouncement person={active} />
      <FlatList
        ref={listRef}
        role="group"
        aria-label={t('results')}
        data={rows}
        keyExtractor={({ playerId }) => playerId}
        renderItem={({ item: person }) => (
          <ResultRow
            person={person}
            isTyping={search.isTyping}
            isBlocked={atHand.isBlocked(person.playerId)}
            isActive={person === active}
            isChecked={checkedIds?.includes(person.playerId)}
            onPress={() => pick(person)}
          />
        )}
        ListHeaderComponent={
          <>
            {!search.query && beforeTyping}
            <SearchStatus search={search} />
          </>
        }
        ListEmptyComponent={<NoRows search={search} />}
        ListFooterComponent={hasMore ? <Unanswered query={found} /> : null}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.2}
        onScrollToIndexFailed={() => listRef.current.scrollToEnd({ animated: false })}
        windowSize={DRAWN_WINDOW}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
