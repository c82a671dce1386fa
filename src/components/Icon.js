import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, size as sizes } from '../theme/tokens.js';

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, tone = 'text', size = sizes.icon, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
}
