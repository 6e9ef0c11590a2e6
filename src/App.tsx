import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DeviceServices } from './device';
import { DeviceContext } from './device/DeviceContext';

export interface AppProps {
  services: DeviceServices;
}

export default function App({ services }: AppProps): ReactElement {
  return (
    <DeviceContext.Provider value={services}>
      <View />
    </DeviceContext.Provider>
  );
}
