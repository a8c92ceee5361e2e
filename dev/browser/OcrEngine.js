import {createCannedOcr} from '../standIns/CannedOcr';
import {switches} from './Switches';

// PaddleOCR is over 50 MB, so it loads on first use.
const loadPaddle = async () => (await import(/* webpackChunkName: "paddle" */ './PaddleOcr')).paddleOcr;

export const ocrEngine = {
  async recognize(imageUri) {
    const {textEngine} = switches.getState();
    const engine = textEngine === 'paddle' ? await loadPaddle() : createCannedOcr({outcome: textEngine});
    return engine.recognize(imageUri);
  },
};
