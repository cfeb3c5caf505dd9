import {registerRootComponent} from 'expo';

import {App} from './App';
import {API_URL, BUGSNAG_API_KEY} from './config';
import {deviceServices} from './services/device';
import {startServices} from './services/startServices';

deviceServices.crashReports.start(BUGSNAG_API_KEY);
startServices(deviceServices, API_URL);

registerRootComponent(() => <App services={deviceServices} />);
