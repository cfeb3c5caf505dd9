import {clipboard} from './clipboard';
import {haptics} from './haptics';
import {network} from './network';
import {secureStore} from './secureStore';

export const browserServices = {
  clipboard,
  haptics,
  network,
  secureStore,
};
