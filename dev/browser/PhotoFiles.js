import {clear, createStore, del, entries, set} from 'idb-keyval';
import {blobAt, dropTemporary} from './Temporaries';

const folder = createStore('limbal-photos', 'photos');
const brokenPicture = 'data:,';

const toBase64 = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const erasePhotos = () => clear(folder);

export async function openPhotoFiles() {
  // `uriOf` cannot wait for the database, so every blob is listed first. The bytes stay on disk.
  const files = new Map((await entries(folder)).map(([name, blob]) => [name, {blob}]));

  async function copyIn(uri, name) {
    const blob = await blobAt(uri);
    await set(name, blob, folder);
    files.set(name, {blob});
  }

  return {
    uriOf(name) {
      const file = files.get(name);
      return file ? (file.uri ??= URL.createObjectURL(file.blob)) : brokenPicture;
    },
    copyIn,
    read: async (name) => (files.has(name) ? toBase64(files.get(name).blob) : null),
    write: (name, base64) => copyIn(`data:image/jpeg;base64,${base64}`, name),
    async remove(name) {
      await del(name, folder);
      files.delete(name);
    },
    list: async () => [...files.keys()],
    dropTemporary,
  };
}
