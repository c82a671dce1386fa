import { StyleSheet } from 'react-native';
import { Figure } from '../../components/Figure.js';
import { Inline } from '../../components/Stack.js';

/** Figures two to a row, or one where the text is too large for that. */
export const StatGrid = (props) => <Inline gap="md" wrap style={styles.grid} {...props} />;

export const Stat = (props) => <Figure large style={styles.cell} {...props} />;

const styles = StyleSheet.create({ grid: { alignItems: 'flex-start' }, cell: { minWidth: '45%' } });
