import {dataWith, jpegOf} from './Records';

export const storedText = (data, version = 1) => JSON.stringify({version, data});

// A phone's database, photo folder and cache. They outlive the app's process.
export function createDisk(data = {}, photos = {}) {
  const disk = {
    values: new Map(Object.entries(data).map(([key, value]) => [key, storedText(value)])),
    photos: new Map(Object.entries(photos)),
    temporaries: new Set(),
    // The keys whose reads fail.
    unreadable: new Set(),
    // Each write that landed, as {kind, names}. The kind is 'store', 'addPhoto' or 'removePhoto'.
    writes: [],
    // Every write passes through here, so a test can fail it, hold it or die around it.
    intercept: (kind, land) => land(),

    failWrites(failingKind = 'store', after = 0) {
      disk.intercept = (kind, land) =>
        kind === failingKind && after-- <= 0 ? Promise.reject(new Error('Full')) : land();
    },
    recover() {
      disk.intercept = (kind, land) => land();
      disk.unreadable.clear();
    },
    data: () =>
      Object.fromEntries(
        Object.entries(dataWith()).map(([key, empty]) => [
          key,
          disk.values.has(key) ? JSON.parse(disk.values.get(key)).data : empty,
        ]),
      ),
  };

  const write = async (kind, names, change) =>
    disk.intercept(kind, () => {
      names.forEach(change);
      disk.writes.push({kind, names});
    });

  let rendered = 0;
  disk.services = {
    storage: {
      getItem: async (key) =>
        disk.unreadable.has(key) ? Promise.reject(new Error('Unreadable')) : (disk.values.get(key) ?? null),
      setMany: (texts) => write('store', Object.keys(texts), (key) => disk.values.set(key, texts[key])),
      removeMany: (keys) => write('store', keys, (key) => disk.values.delete(key)),
      getAllKeys: async () => [...disk.values.keys()],
    },
    photoFiles: {
      copyIn: (uri, name) => write('addPhoto', [name], () => disk.photos.set(name, jpegOf(uri))),
      write: (name, base64) => write('addPhoto', [name], () => disk.photos.set(name, base64)),
      remove: (name) => write('removePhoto', [name], () => disk.photos.delete(name)),
      read: async (name) => disk.photos.get(name) ?? null,
      list: async () => [...disk.photos.keys()],
      dropTemporary: async (uri) => disk.temporaries.delete(uri),
    },
    imageEditor: {
      async render(source, {maxSide}) {
        const uri = `${source}/scaled-${++rendered}`;
        disk.temporaries.add(uri);
        return {uri, width: maxSide, height: maxSide};
      },
    },
  };
  return disk;
}
