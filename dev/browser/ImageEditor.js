import {imageEditor as deviceEditor} from '../../src/components/ImageEditor';
import {trackTemporary} from './Temporaries';

export const imageEditor = {
  async render(uri, options) {
    const picture = await deviceEditor.render(uri, options);
    trackTemporary(picture.uri);
    return picture;
  },
};
