import {clipboard} from './clipboard';
import {datePicker} from './datePicker';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {linkSharing} from './linkSharing';
import {network} from './network';
import {screenReader} from './screenReader';
import {secureStore} from './secureStore';
import {uploadFiles} from './uploadFiles';
import {videoPicker} from './videoPicker';

export const browserServices = {
  clipboard,
  datePicker,
  haptics,
  keepAwake,
  linkSharing,
  network,
  screenReader,
  secureStore,
  uploadFiles,
  videoPicker,
};
