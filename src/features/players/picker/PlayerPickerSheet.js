import { Sheet } from '../../../components/Sheet.js';
import { PlayerPicker } from './PlayerPicker.js';

/** A PlayerPicker over the screen, open for as long as it is rendered. */
export const PlayerPickerSheet = ({ title, onClose, ...props }) => (
  <Sheet title={title} scroll={false} onClose={onClose}>
    <PlayerPicker {...props} />
  </Sheet>
);
