import {CaptureScreen} from '../components/Capture/CaptureScreen';
import {NewMatchScreen} from '../components/Capture/NewMatchScreen';
import {UploadsScreen} from '../components/Capture/UploadsScreen';
import {LiveViewerScreen} from '../components/Live/LiveViewerScreen';
import {TeamLinkScreen} from '../components/Live/TeamLinkScreen';
import {ProvisionalStatsScreen} from '../components/Provisional/ProvisionalStatsScreen';
import {RemindersScreen} from '../components/Schedule/RemindersScreen';
import {ScheduleStreamScreen} from '../components/Schedule/ScheduleStreamScreen';
import {ScanScorerCodeScreen} from '../components/Scorer/ScanScorerCodeScreen';
import {ScorerScreen} from '../components/Scorer/ScorerScreen';

const SLIDE_UP = {animation: 'slide_from_bottom'};
const CAMERA = {
  animation: 'fade',
  orientation: 'all',
  gestureEnabled: false,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

/** The signed-in stack's screens for uploading, filming, scoring and watching. */
export const matchDayScreens = [
  {name: 'NewMatch', component: NewMatchScreen, options: SLIDE_UP},
  {name: 'Uploads', component: UploadsScreen},
  {name: 'Capture', component: CaptureScreen, options: CAMERA},
  {name: 'ScanScorerCode', component: ScanScorerCodeScreen, options: SLIDE_UP},
  {name: 'Scorer', component: ScorerScreen, options: {...SLIDE_UP, gestureEnabled: false}},
  {name: 'LiveViewer', component: LiveViewerScreen, options: SLIDE_UP},
  {name: 'ProvisionalStats', component: ProvisionalStatsScreen},
  {name: 'ScheduleStream', component: ScheduleStreamScreen, options: SLIDE_UP},
  {name: 'Reminders', component: RemindersScreen},
  {name: 'TeamLink', component: TeamLinkScreen, options: {animation: 'none'}},
];

export const matchDayLinks = {TeamLink: 'team/:teamId', Scorer: 'scorer/:token'};
