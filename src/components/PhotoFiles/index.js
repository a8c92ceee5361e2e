import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {pathOfUri, uriOfPath} from '../Files';

const folder = `${DocumentDirectoryPath}/photos`;

// The records stay out of iCloud backups, so their photos do too.
const makeFolder = () => mkdir(folder, {NSURLIsExcludedFromBackupKey: true});

// `unlink` deletes whole folders, so a name must never be empty or lead to another folder.
const isFileName = (name) => Boolean(name) && !name.includes('/') && name !== '.' && name !== '..';

function pathOf(name) {
  if (!isFileName(name)) {
    throw new Error(`Not a photo name: "${name}"`);
  }
  return `${folder}/${name}`;
}

// iOS spells one folder as /var or as /private/var, depending on the library that names it.
const segmentsOf = (path) =>
  path
    .replace(/^\/private\//, '/')
    .split('/')
    .filter(Boolean);

function isTemporary(path) {
  const segments = segmentsOf(path);
  const isUnder = (root) => segments.length > root.length && root.every((name, index) => name === segments[index]);
  return segments.every(isFileName) && [TemporaryDirectoryPath, CachesDirectoryPath].map(segmentsOf).some(isUnder);
}

async function removeIfThere(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const photoFiles = {
  uriOf: (name) => uriOfPath(`${folder}/${name}`),

  async copyIn(uri, name) {
    await makeFolder();
    await copyFile(pathOfUri(uri), pathOf(name));
  },

  read: async (name) => ((await exists(pathOf(name))) ? readFile(pathOf(name), 'base64') : null),

  async write(name, base64) {
    await makeFolder();
    await writeFile(pathOf(name), base64, 'base64');
  },

  remove: async (name) => removeIfThere(pathOf(name)),

  list: async () => ((await exists(folder)) ? readdir(folder) : []),

  async dropTemporary(uri) {
    const path = pathOfUri(uri);
    if (isTemporary(path)) {
      await removeIfThere(path);
    }
  },
};
