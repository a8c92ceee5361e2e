import {useState} from 'react';
import {Image, View} from 'react-native';
import {Button} from '../controls/Button';
import {Screen} from '../controls/Screen';
import {Wrap} from '../controls/Wrap';
import {wholePicture} from '../rules/Crop';
import {themedStyles, touchSize} from '../Theme';
import {wording} from '../Wording';
import {corners, CropCorner} from './CropCorner';

const words = wording.scan;

// Leaves room around the picture for the corners, away from the system's edge gestures.
const margin = 72;

function fit(picture, stage) {
  const scale = Math.min((stage.width - margin) / picture.width, (stage.height - margin) / picture.height);
  return scale > 0 ? {width: picture.width * scale, height: picture.height * scale} : null;
}

const percent = (share) => `${100 * share}%`;

export function CropStep({picture, busy, doneTitle, onRotate, onRetake, onDone, onBack}) {
  const styles = useStyles();
  const [stage, setStage] = useState(null);
  const [crop, setCrop] = useState(wholePicture);
  const size = stage && fit(picture, stage);
  const kept = {
    left: percent(crop.left),
    top: percent(crop.top),
    right: percent(1 - crop.right),
    bottom: percent(1 - crop.bottom),
  };

  const footer = (
    <>
      <Wrap style={styles.tools}>
        <Button kind="plain" icon="camera-retake-outline" title={words.retake} disabled={busy} onPress={onRetake} />
        <Button kind="plain" icon="rotate-right" title={words.rotate} disabled={busy} onPress={onRotate} />
      </Wrap>
      <Button title={doneTitle} busy={busy} onPress={() => onDone(crop)} />
    </>
  );
  return (
    <Screen title={words.cropTitle} subtitle={words.cropHint} onBack={onBack} footer={footer}>
      <View style={styles.stage} onLayout={({nativeEvent}) => setStage(nativeEvent.layout)}>
        {size && (
          <View style={styles.reach}>
            <View style={styles.picture}>
              <Image aria-hidden source={{uri: picture.uri}} style={size} />
              <View style={[styles.kept, kept]} />
            </View>
            {Object.keys(corners).map((corner) => (
              <CropCorner key={corner} corner={corner} crop={crop} size={size} onChange={setCrop} />
            ))}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tools: {justifyContent: 'space-around'},
  stage: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.camera, userSelect: 'none'},
  reach: {padding: touchSize / 2},
  picture: {overflow: 'hidden'},
  kept: {position: 'absolute', borderWidth: 2, borderColor: colors.onCamera, boxShadow: '0 0 0 999px #00000099'},
}));
