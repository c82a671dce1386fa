import { Avatar } from '../../components/Avatar.js';
import { Row } from '../../components/Row.js';
import { usePlayer } from './api.js';
import { homeOf, nameOf } from './labels.js';

export function PlayerAvatar({ playerId, ...props }) {
  const { data: player } = usePlayer(playerId);
  return <Avatar name={player?.displayName} photoUrl={player?.photoUrl} {...props} />;
}

/** A Row with a player's photo, current name and home. */
export function PlayerRow({ playerId, ...props }) {
  const { data: player } = usePlayer(playerId);
  return (
    <Row
      left={<PlayerAvatar playerId={playerId} />}
      title={nameOf(player)}
      detail={player && homeOf(player)}
      {...props}
    />
  );
}
