// Builds the `moment` prop of VideoPlayer.
import {formatCount, formatScore} from '../Common/formatting';

/** Formats the set and score of a rally or a clip as "Set 1 · 17–16". */
export function formatSetAndScore({setNo, pointsHome, pointsAway}) {
  return `Set ${setNo} · ${formatScore(pointsHome, pointsAway)}`;
}

function createMoment(items, index, selectIndex) {
  return {
    title: items[index].title,
    subtitle: formatSetAndScore(items[index]),
    onPrevious: index > 0 ? () => selectIndex(index - 1) : undefined,
    onNext: index + 1 < items.length ? () => selectIndex(index + 1) : undefined,
  };
}

export function createClipMoment({clips, index}, selectIndex) {
  return {...createMoment(clips, index, selectIndex), clip: clips[index]};
}

/** Returns undefined without rallies. `rallyIndex` is -1 before the first rally. */
export function createRallyMoment(rallies, rallyIndex, playFrom) {
  const playRally = index => playFrom(rallies[index].startMs);
  if (rallies.length === 0) {
    return undefined;
  }
  if (rallyIndex === -1) {
    return {
      title: 'Full match',
      subtitle: formatCount(rallies.length, 'rally', 'rallies'),
      onNext: () => playRally(0),
    };
  }
  return createMoment(rallies, rallyIndex, playRally);
}
