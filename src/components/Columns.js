import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack.js';
import { useIsCramped } from './TextRoom.js';

/** Children in equal columns, or one under another where those would be too narrow. */
export function Columns({ children }) {
  const isCramped = useIsCramped('columns');
  return (
    <Stack style={!isCramped && styles.columns}>
      {Children.map(children, (child) => (
        <Stack fill={!isCramped}>{child}</Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
