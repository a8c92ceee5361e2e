import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {File} from 'expo-file-system';
import {Platform} from 'react-native';
import {nextTransferFolder, pathOfUri, uriOfPath} from '../Files';

const fileName = 'picked.json';

async function pickFile() {
  // Many Android apps label a JSON file as plain text or as unknown bytes.
  const type = Platform.OS === 'android' ? [types.json, types.plainText, 'application/octet-stream'] : [types.json];
  try {
    const [picked] = await pick({type});
    return picked;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyInto(folder, uri) {
  const [copy] = await keepLocalCopy({files: [{uri, fileName}], destination: 'cachesDirectory'});
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  // The library makes a folder for each copy. Among the transfers, it is swept up even after a crash.
  await moveFile(pathOfUri(copy.localUri).replace(/\/[^/]+$/, ''), folder);
  return new File(uriOfPath(`${folder}/${fileName}`));
}

export const documents = {
  async pick() {
    const picked = await pickFile();
    if (picked === null) {
      return null;
    }
    const folder = await nextTransferFolder();
    let copy;
    const copied = async () => (copy ??= await copyInto(folder, picked.uri));
    return {
      // A cloud provider need not state a file's size, but a local copy always has one.
      size: picked.size || (await copied()).size,
      readText: async () => (await copied()).text(),
      release: async () => copy && unlink(folder),
    };
  },
};
