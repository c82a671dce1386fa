import { useState } from 'react';

const STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** The row that the arrow keys are on. It is held by id, so arriving results don't move it. */
export function useActiveRow(rows, listRef) {
  const [activeId, setActiveId] = useState(null);
  const activeIndex = rows.findIndex(({ playerId }) => playerId === activeId);

  function onKeyPress(event) {
    const step = STEPS[event.nativeEvent.key];
    if (!step || event.nativeEvent.isComposing) return;
    event.preventDefault();
    const index = Math.min(activeIndex + step, rows.length - 1);
    setActiveId(rows[index]?.playerId);
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  return { active: rows[activeIndex], onKeyPress, reset: () => setActiveId(null) };
}
