/** Android's foreground service, `CallService.kt`. On iOS the `audio` background mode does its job. */
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { i18n } from '../../i18n';

let completion = Promise.resolve();
let resolveCompletion: (() => void) | null = null;

// The service runs until this task resolves.
AppRegistry.registerHeadlessTask('CallService', () => () => completion);

export function startCallService(): void {
  if (Platform.OS === 'android' && !resolveCompletion) {
    completion = new Promise(resolve => {
      resolveCompletion = resolve;
    });
    NativeModules.CallService.start(i18n.t('calls.title'));
  }
}

export function stopCallService(): void {
  resolveCompletion?.();
  resolveCompletion = null;
}
