import {useState} from 'react';

import {describeClips} from '../ClipEditor/clipFormats';
import {MomentGrid} from '../ClipEditor/MomentGrid';
import {StateView} from '../Common/StateView';
import {RallyFilterChips} from '../Match/RallyFilterChips';
import {RALLY_FILTERS} from '../Match/rallyFilters';

function groupBySet(clips) {
  return [...new Set(clips.map(clip => clip.setNo))].map(setNo => {
    const setClips = clips.filter(clip => clip.setNo === setNo);
    return {
      key: String(setNo),
      title: `Set ${setNo}`,
      subtitle: describeClips(setClips),
      clips: setClips,
    };
  });
}

/** The clips of a match's `rallies`, under the filters of the rally list. */
export function RallyPicker({rallies, rallyClips, ...gridProps}) {
  const [filter, setFilter] = useState(RALLY_FILTERS[0]);
  const matchingIds = new Set(rallies.filter(filter.matches).map(rally => rally.id));
  const groups = groupBySet(rallyClips.filter(clip => matchingIds.has(clip.rallyId)));
  return (
    <>
      <RallyFilterChips filter={filter} onChange={setFilter} />
      {groups.length > 0 ? (
        <MomentGrid key={filter.label} groups={groups} {...gridProps} />
      ) : (
        <StateView
          icon="filter-off-outline"
          title="No matching rallies"
          message="Try another filter."
        />
      )}
    </>
  );
}
