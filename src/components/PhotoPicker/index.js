import {launchImageLibrary} from 'react-native-image-picker';

export const photoPicker = {
  async pick() {
    // Leaving out `includeExtra` keeps the system picker free of permission prompts.
    const {assets, didCancel, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
    });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(errorMessage ?? errorCode ?? 'The picker gave no photo');
    }
    return uri;
  },
};
