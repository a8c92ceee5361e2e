import {useEffect, useState} from 'react';
import {getDefaultCameraDevice, useCameraPermission} from 'react-native-vision-camera';

// The library's hook reads the permission again on resume, which covers a visit to Settings.
function useAccess() {
  const {hasPermission, canRequestPermission, requestPermission} = useCameraPermission();
  // After a first refusal Android still allows asking, so the permission alone does not show a refusal.
  const [answered, setAnswered] = useState(false);

  useEffect(() => {
    if (canRequestPermission) {
      const settle = () => setAnswered(true);
      requestPermission().then(settle, settle);
    }
  }, [canRequestPermission, requestPermission]);

  if (hasPermission) {
    return 'ready';
  }
  return canRequestPermission && !answered ? 'waiting' : 'denied';
}

export function useBackCamera() {
  const access = useAccess();
  // `useCameraDevice` gives undefined both while it looks and when there is no camera.
  const [search, setSearch] = useState({done: false});

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (device) => setSearch({done: true, device}),
      () => setSearch({done: true}),
    );
  }, []);

  if (!search.done) {
    return {status: 'waiting'};
  }
  return {device: search.device, status: search.device ? access : 'missing'};
}
