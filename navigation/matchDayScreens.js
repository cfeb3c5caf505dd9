import {NewMatchScreen} from '../components/Capture/NewMatchScreen';
import {UploadsScreen} from '../components/Capture/UploadsScreen';

const SLIDE_UP = {animation: 'slide_from_bottom'};

/** The signed-in stack's screens for uploading, filming, scoring and watching. */
export const matchDayScreens = [
  {name: 'NewMatch', component: NewMatchScreen, options: SLIDE_UP},
  {name: 'Uploads', component: UploadsScreen},
];

export const matchDayLinks = {};
