// Entry point of the browser preview: the same App, with stand-ins for the device services.
import {registerRootComponent} from 'expo';

import {App} from '../App';
import {API_URL} from '../config';
import {startServices} from '../services/startServices';
import {alignLiveTimeline} from './liveTimeline';
import {browserServices} from './services';

alignLiveTimeline();
// The end-to-end tests define window.apiUrl, because their server listens on a random port.
startServices(browserServices, window.apiUrl ?? API_URL);

registerRootComponent(() => <App services={browserServices} />);
