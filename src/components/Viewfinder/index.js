import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {uriOfPath} from '../Files/Paths';
import {useBackCamera} from './BackCamera';

export function Viewfinder({style, active, onStatus, ref}) {
  const {device, status} = useBackCamera();
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  const report = useEffectEvent(onStatus);
  useEffect(() => {
    if (status !== 'waiting') {
      report(status);
    }
  }, [status]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return uriOfPath(filePath);
    },
  }));

  if (status !== 'ready') {
    return null;
  }
  return (
    <Camera style={style} device={device} outputs={[photoOutput]} isActive={active} enableNativeTapToFocusGesture />
  );
}
