import {wait} from './Wait';

const slowDelay = 25000;

// The outcome is 'clear', 'empty', 'failing' or 'slow'.
export function createCannedOcr({outcome = 'clear', delay = 400} = {}) {
  return {
    async recognize() {
      await wait(outcome === 'slow' ? slowDelay : delay);
      if (outcome === 'failing') {
        throw new Error('Text recognition failed.');
      }
      return outcome === 'empty' ? [] : ['Brand A', 'Hazel Glow', 'Monthly'];
    },
  };
}
