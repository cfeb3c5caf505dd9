import {battery} from './battery';
import {clipboard} from './clipboard';
import {datePicker} from './datePicker';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {linkSharing} from './linkSharing';
import {network} from './network';
import {orientation} from './orientation';
import {screenReader} from './screenReader';
import {secureStore} from './secureStore';
import {sharing} from './sharing';
import {uploadFiles} from './uploadFiles';
import {videoPicker} from './videoPicker';

export const browserServices = {
  battery,
  clipboard,
  datePicker,
  haptics,
  keepAwake,
  linkSharing,
  network,
  orientation,
  screenReader,
  secureStore,
  sharing,
  uploadFiles,
  videoPicker,
};
