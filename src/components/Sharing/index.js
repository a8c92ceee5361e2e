import {mkdir} from '@dr.pogodin/react-native-fs';
import {File} from 'expo-file-system';
import Share from 'react-native-share';
import {nextTransferFolder, uriOfPath} from '../Files';

async function openSheet(content) {
  const {success} = await Share.open({...content, failOnCancel: false});
  return success;
}

export const sharing = {
  shareText: (text) => openSheet({message: text}),

  // The file outlives the sheet, because Android answers before the receiving app has read it.
  async shareFile(name, text) {
    const folder = await nextTransferFolder();
    const url = uriOfPath(`${folder}/${name}`);
    await mkdir(folder);
    // expo-file-system encodes the text natively, where react-native-fs would loop over it in JavaScript.
    new File(url).write(text);
    return openSheet({url, type: 'application/json'});
  },
};
