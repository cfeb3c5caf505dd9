import {usePlaySeasonClips} from '../Stats/useClipActions';

/** Returns `playClips(figure, match?)`, which opens `player`'s clips of one match or of the season. */
export function usePlayPlayerClips(player) {
  const playSeasonClips = usePlaySeasonClips(player.teamId);
  return ({name, stats}, match) =>
    playSeasonClips(match ? `${name} vs ${match.opponent}` : name, {
      stats,
      player: player.id,
      matchIds: match && [match.matchId],
    });
}
