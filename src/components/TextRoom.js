import { createContext, use, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { room, size, typography } from '../theme/tokens.js';
import { Text } from './Text.js';

const BLANK = '\u00A0';
const RoomContext = createContext(size.column);

/** Works out the room for words: the app's width, divided by how much its text is enlarged. */
export function TextRoom({ children }) {
  const { width, fontScale } = useWindowDimensions();
  // A browser reports no `fontScale`, and Android's is not linear, so a blank line is measured too.
  const [scale, setScale] = useState(fontScale);
  const measure = ({ nativeEvent: { layout } }) =>
    setScale(layout.height / typography.body.lineHeight);

  return (
    <RoomContext value={Math.min(width, size.column) / scale}>
      <Text
        accessible={false}
        importantForAccessibility="no"
        onLayout={measure}
        style={styles.gauge}
      >
        {BLANK}
      </Text>
      {children}
    </RoomContext>
  );
}

/** Whether what usually sits side by side must be stacked. `layout` names one of the theme's `room`. */
export const useIsCramped = (layout = 'row') => use(RoomContext) < room[layout];

const styles = StyleSheet.create({ gauge: { position: 'absolute' } });
