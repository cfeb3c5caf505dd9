// Relates a playback position to `rallies`, which are in time order and do not overlap.

/** Video shown before each serve while downtime is skipped. */
export const LEAD_IN_MS = 2000;

// A shorter jump would stall the picture for longer than it saves.
const MIN_SKIP_MS = 300;

/**
 * Returns the index of the rally at `positionMs`, or -1 before the first. A rally is current from
 * its lead-in until the lead-in of the next one, and at least until its own end.
 */
export function findCurrentRallyIndex(rallies, positionMs) {
  const upcomingIndex = rallies.findIndex(rally => positionMs < rally.endMs);
  if (upcomingIndex === -1) {
    return rallies.length - 1;
  }
  const hasLeadInStarted = positionMs >= rallies[upcomingIndex].startMs - LEAD_IN_MS;
  return hasLeadInStarted ? upcomingIndex : upcomingIndex - 1;
}

/** Returns the later position at which the downtime around `positionMs` ends, or null. */
export function getSkipTargetMs(rallies, positionMs) {
  const upcomingRally = rallies.find(rally => positionMs < rally.endMs);
  if (!upcomingRally) {
    return null;
  }
  const targetMs = upcomingRally.startMs - LEAD_IN_MS;
  return targetMs - positionMs >= MIN_SKIP_MS ? targetMs : null;
}

export function findNearestRally(rallies, positionMs) {
  const getDistance = rally => Math.max(rally.startMs - positionMs, positionMs - rally.endMs);
  return rallies.reduce((nearest, rally) =>
    getDistance(rally) < getDistance(nearest) ? rally : nearest,
  );
}
