import {clock} from './Clock';
import {DateTimePicker} from './DateTimePicker';
import {documents} from './Documents';
import {sweepTransfers} from './Files';
import {haptics} from './Haptics';
import {imageEditor} from './ImageEditor';
import {listenForTaps, notifier} from './Notifier';
import {photoFiles} from './PhotoFiles';
import {photoPicker} from './PhotoPicker';
import {region} from './Region';
import {sharing} from './Sharing';
import {storage} from './Storage';
import {systemSettings} from './SystemSettings';
import {Viewfinder} from './Viewfinder';

export const deviceServices = {
  clock,
  DateTimePicker,
  documents,
  haptics,
  imageEditor,
  notifier,
  photoFiles,
  photoPicker,
  region,
  sharing,
  storage,
  systemSettings,
  Viewfinder,
};

// A phone entry calls this once, outside React. It registers Notifee's background handler.
export function startDeviceServices() {
  listenForTaps();
  // A failed sweep only wastes space until the next one.
  sweepTransfers().catch(() => {});
}
