import {CachesDirectoryPath, mkdir, readDir, unlink} from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

// Files on their way to or from another app wait here, each in a folder of its own.
const root = `${CachesDirectoryPath}/transfers`;

// No event says when the receiving app has read a shared file, and an upload may wait for hours.
const KEEP_MS = 24 * 60 * 60 * 1000;

export async function sweepTransfers() {
  await mkdir(root);
  const stale = (await readDir(root)).filter(({mtime}) => Math.abs(Date.now() - mtime) > KEEP_MS);
  await Promise.allSettled(stale.map(({path}) => unlink(path)));
}

// Gives the path of a folder that does not exist yet.
export async function nextTransferFolder() {
  await sweepTransfers();
  return `${root}/${uuid.v4()}`;
}
