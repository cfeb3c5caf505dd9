import {backgroundRefresh} from './backgroundRefresh';
import {battery} from './battery';
import {camera} from './camera';
import {clipboard} from './clipboard';
import {crashReports} from './crashReports';
import {datePicker} from './datePicker';
import {fileCache} from './fileCache';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {linkSharing} from './linkSharing';
import {network} from './network';
import {notifications} from './notifications';
import {orientation} from './orientation';
import {photoLibrary} from './photoLibrary';
import {screenReader} from './screenReader';
import {secureStore} from './secureStore';
import {sharing} from './sharing';
import {systemSettings} from './systemSettings';
import {uploadFiles} from './uploadFiles';
import {videoPicker} from './videoPicker';
import {webBrowser} from './webBrowser';

export const browserServices = {
  backgroundRefresh,
  battery,
  camera,
  clipboard,
  crashReports,
  datePicker,
  fileCache,
  haptics,
  keepAwake,
  linkSharing,
  network,
  notifications,
  orientation,
  photoLibrary,
  screenReader,
  secureStore,
  sharing,
  systemSettings,
  uploadFiles,
  videoPicker,
  webBrowser,
};
