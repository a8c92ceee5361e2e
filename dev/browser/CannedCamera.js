import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {Image} from 'react-native';
import box from './box.png';
import {blobAt, createTemporary} from './Temporaries';

// Reports the given status. When that is 'ready', it points at a drawn lens box.
export function CannedCamera({status, style, onStatus, ref}) {
  const report = useEffectEvent(onStatus);

  useImperativeHandle(ref, () => ({capture: async () => createTemporary(await blobAt(box))}), []);
  useEffect(() => {
    report(status);
  }, [status]);

  return status === 'ready' && <Image source={{uri: box}} resizeMode="contain" style={style} />;
}
