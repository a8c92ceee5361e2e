import {photoPicker as devicePicker} from '../../src/components/PhotoPicker';
import {blobAt, createTemporary} from './Temporaries';

// The library gives a data URI here. A blob can be dropped, like the copy that a phone makes.
export const photoPicker = {
  async pick() {
    const uri = await devicePicker.pick();
    return uri && createTemporary(await blobAt(uri));
  },
};
