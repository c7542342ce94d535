import { AppRegistry } from 'react-native';
import { App } from './App';
import { chatBackendUrl, name as appName } from './app.json';
import { createDeviceServices } from './services/device/deviceServices';

const services = createDeviceServices(chatBackendUrl);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
