import {OPPOSITE_SIDES} from '../../constants/volleyball';
import {computeScoreboard, listSetPoints} from '../../services/score/computeScoreboard';
import {queueTap} from '../../services/score/tapQueue';
import {useServices} from '../../services/ServicesContext';

/** Returns the scoreboard of `score` with the unsent `taps` applied, and the scorer's actions. */
export function useScorekeeping(matchId, score, taps) {
  const {haptics} = useServices();
  // Stored events from the first unsent seq on are these same taps, or a conflict with them.
  const firstUnsentSeq = taps[0]?.event.seq ?? Infinity;
  const scoreboard = computeScoreboard(score.format, [
    ...score.events.filter(({seq}) => seq < firstUnsentSeq),
    ...taps.map(tap => tap.event),
  ]);
  const server = scoreboard.server ?? 'home';
  const [firstPoint] = listSetPoints(scoreboard);

  return {
    scoreboard,
    server,
    isSetStarted: firstPoint !== undefined,
    addPoint(side) {
      haptics.playImpact();
      queueTap(matchId, {type: `point_${side}`, server});
    },
    undoPoint() {
      haptics.playWarning();
      queueTap(matchId, {type: 'undo', server});
    },
    // At 0–0, set_end only chooses the first server.
    giveServe(side) {
      haptics.playSelection();
      queueTap(matchId, {type: 'set_end', server: side});
    },
    startNextSet() {
      haptics.playSuccess();
      queueTap(matchId, {type: 'set_end', server: OPPOSITE_SIDES[firstPoint?.server] ?? server});
    },
  };
}
