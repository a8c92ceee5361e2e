import {AppRegistry} from 'react-native';
import app from '../app.json';
import {Limbal} from '../js/Limbal';
import {loadFonts} from './browser/Fonts';
import {createBrowserServices} from './browser/Services';
import {controls} from './panel/Controls';
import {Workbench} from './panel/Workbench';

async function launch() {
  const [services] = await Promise.all([createBrowserServices(), loadFonts()]);
  const Root = () => (
    <>
      <Limbal services={services} />
      <Workbench />
    </>
  );
  AppRegistry.registerComponent(app.name, () => Root);
  AppRegistry.runApplication(app.name, {rootTag: document.getElementById('root')});
}

window.limbalDev = controls;
launch();
