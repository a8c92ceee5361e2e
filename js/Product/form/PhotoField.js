import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {Lens} from '../../controls/Lens';
import {Wrap} from '../../controls/Wrap';
import {tidyName} from '../../rules/Names';
import {useLensLook} from '../../state/Hooks';
import {wording} from '../../Wording';

const words = wording.form;

// The lens as it will stand on the shelf. `photo` has a stored file's name or a temporary file's URI.
export function PhotoField({control, photo: {photoUri, newPhoto}, onRemove}) {
  const navigation = useNavigation();
  const [colorName, colorFamily] = useWatch({control, name: ['colorName', 'colorFamily']});
  const look = useLensLook({colorName: tidyName(colorName), colorFamily, photoUri});
  const from = (source) => () => navigation.navigate('Photo', {source});
  return (
    <Wrap style={styles.field}>
      <Lens size={96} {...look} photo={newPhoto ?? look.photo} />
      <View style={styles.buttons}>
        <Button kind="plain" icon="camera-outline" title={words.takePhoto} onPress={from('camera')} />
        <Button kind="plain" icon="image-outline" title={words.choosePhoto} onPress={from('library')} />
        {(photoUri || newPhoto) && <Button kind="plain" icon="close" title={words.removePhoto} onPress={onRemove} />}
      </View>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  field: {justifyContent: 'center', columnGap: 20},
  buttons: {alignItems: 'flex-start', flexShrink: 1},
});
