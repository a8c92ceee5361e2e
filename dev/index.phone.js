import {AppRegistry} from 'react-native';
import app from '../app.json';
import {Limbal} from '../js/Limbal';
import {deviceServices, startDeviceServices} from '../src/components';
import {createCannedOcr} from './standIns/CannedOcr';
import {createStandInCoinStore} from './standIns/CoinStore';

const services = {...deviceServices, coinStore: createStandInCoinStore(), ocrEngine: createCannedOcr()};

const Root = () => <Limbal services={services} />;

startDeviceServices();
AppRegistry.registerComponent(app.name, () => Root);
