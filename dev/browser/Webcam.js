import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';
import {createTemporary} from './Temporaries';

const backCamera = {video: {facingMode: 'environment', width: {ideal: 1920}}};
const cover = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'};

function useCameraStream(active, onStatus) {
  const [stream, setStream] = useState(null);
  const report = useEffectEvent(onStatus);

  useEffect(() => {
    if (!active) {
      return;
    }
    let wanted = true;
    const opening = navigator.mediaDevices.getUserMedia(backCamera).then(
      (opened) => ({opened, status: 'ready'}),
      (error) => ({opened: null, status: error.name === 'NotAllowedError' ? 'denied' : 'missing'}),
    );
    opening.then(({opened, status}) => {
      if (wanted) {
        setStream(opened);
        report(status);
      }
    });
    return () => {
      wanted = false;
      opening.then(({opened}) => opened?.getTracks().forEach((track) => track.stop()));
    };
  }, [active]);

  return stream;
}

async function grabFrame(video) {
  // This waits for the first frame.
  await video.play();
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return createTemporary(await canvas.convertToBlob({type: 'image/jpeg'}));
}

export function Webcam({style, active, onStatus, ref}) {
  const video = useRef(null);
  const stream = useCameraStream(active, onStatus);

  useImperativeHandle(ref, () => ({capture: () => grabFrame(video.current)}), []);
  useEffect(() => {
    if (stream) {
      video.current.srcObject = stream;
    }
  }, [stream]);

  return (
    stream && (
      <View style={style}>
        <video ref={video} style={cover} autoPlay muted playsInline aria-hidden />
      </View>
    )
  );
}
