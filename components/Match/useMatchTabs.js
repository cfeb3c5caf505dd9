import {memo} from 'react';

import {RalliesTab} from './RalliesTab';

export const RALLIES_TAB_KEY = 'rallies';

// memo keeps a change of the playing rally from re-rendering every open tab.
const TABS = [{key: RALLIES_TAB_KEY, title: 'Rallies', Component: memo(RalliesTab)}];

/** Returns the tabs of the Match page. MatchAnalysis supplies the props of each `Component`. */
export function useMatchTabs() {
  return TABS;
}
