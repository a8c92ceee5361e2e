import {useStore} from 'zustand';
import {CannedCamera} from './CannedCamera';
import {switches} from './Switches';
import {Webcam} from './Webcam';

const statuses = {canned: 'ready', denied: 'denied', missing: 'missing'};

export function Viewfinder(props) {
  const camera = useStore(switches, (state) => state.camera);
  return camera === 'real' ? <Webcam {...props} /> : <CannedCamera {...props} status={statuses[camera]} />;
}
