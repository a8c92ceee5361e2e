import {createStandInCoinStore} from '../standIns/CoinStore';
import {createStandInNotifier} from '../standIns/Notifier';
import {clock} from './Clock';
import {DateTimePicker} from './DateTimePicker';
import {documents} from './Documents';
import {haptics} from './Haptics';
import {imageEditor} from './ImageEditor';
import {ocrEngine} from './OcrEngine';
import {openPhotoFiles} from './PhotoFiles';
import {photoPicker} from './PhotoPicker';
import {region} from './Region';
import {sharing} from './Sharing';
import {storage} from './Storage';
import {switches} from './Switches';
import {systemSettings} from './SystemSettings';
import {Viewfinder} from './Viewfinder';

export const coinStore = createStandInCoinStore({memory: localStorage});
export const notifier = createStandInNotifier({now: clock.now, memory: localStorage});

export async function createBrowserServices() {
  const {hasCoinStore, textEngine, textZoom} = switches.getState();
  return {
    storage,
    clock,
    region,
    photoFiles: await openPhotoFiles(),
    photoPicker,
    imageEditor,
    Viewfinder,
    DateTimePicker,
    notifier,
    haptics,
    sharing,
    documents,
    systemSettings,
    textZoom,
    coinStore: hasCoinStore ? coinStore : undefined,
    ocrEngine: textEngine === 'none' ? undefined : ocrEngine,
  };
}
