import {AppRegistry} from 'react-native';
import app from './app.json';
import {Limbal} from './js/Limbal';
import {deviceServices, startDeviceServices} from './src/components';

const Root = () => <Limbal services={deviceServices} />;

startDeviceServices();
AppRegistry.registerComponent(app.name, () => Root);
