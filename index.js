import {registerRootComponent} from 'expo';

import {App} from './App';
import {API_URL} from './config';
import {deviceServices} from './services/device';
import {startServices} from './services/startServices';

startServices(deviceServices, API_URL);

registerRootComponent(() => <App services={deviceServices} />);
