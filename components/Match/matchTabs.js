import {memo} from 'react';

import {CommentsTab} from '../Comment/CommentsTab';
import {HeatmapsTab} from '../Heatmaps/HeatmapsTab';
import {PlaylistsTab} from '../Playlist/PlaylistsTab';
import {ReviewTab} from '../Review/ReviewTab';
import {ScoreSheetTab} from '../ScoreSheet/ScoreSheetTab';
import {SummaryTab} from '../Summary/SummaryTab';
import {RalliesTab} from './RalliesTab';

export const RALLIES_TAB_KEY = 'rallies';
export const REVIEW_TAB_KEY = 'review';

const MAX_BADGE_COUNT = 99;

// memo keeps a change of the playing rally from re-rendering every open tab.
const TABS = [
  {key: RALLIES_TAB_KEY, title: 'Rallies', Component: memo(RalliesTab)},
  {key: 'summary', title: 'Summary', Component: memo(SummaryTab)},
  {key: 'scoreSheet', title: 'Score sheet', Component: memo(ScoreSheetTab)},
  {key: 'heatmaps', title: 'Heatmaps', Component: memo(HeatmapsTab)},
  {key: 'playlists', title: 'Playlists', Component: memo(PlaylistsTab)},
  {key: 'comments', title: 'Comments', Component: memo(CommentsTab)},
];
const REVIEW_TAB = {key: REVIEW_TAB_KEY, title: 'Review', Component: memo(ReviewTab)};

/** Returns the tabs of the Match page. MatchAnalysis supplies the props of each `Component`. */
export function listMatchTabs({canReview, openCount}) {
  const badge = openCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : openCount;
  return canReview ? [...TABS, {...REVIEW_TAB, badge}] : TABS;
}
