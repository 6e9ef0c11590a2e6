import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { nativeServices } from './src/device/native';

function Root() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(name, () => Root);
