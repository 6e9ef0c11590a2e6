/** What the app handed to the system or to another app. */
export type DeviceAction =
  | { type: 'shareText' | 'copyText'; text: string }
  | { type: 'composeSms'; phoneNumbers: string[]; text: string }
  | { type: 'openUrl'; url: string }
  | { type: 'openSettings' }
  | {
      type: 'shareFile' | 'openFile';
      uri: string;
      name: string;
      contentType: string;
    };

declare global {
  interface Window {
    /** Read by end-to-end tests. */
    deviceActions: DeviceAction[];
  }
  interface WindowEventMap {
    deviceaction: CustomEvent<DeviceAction>;
  }
}

window.deviceActions = [];

export function recordAction(action: DeviceAction): void {
  window.deviceActions.push(action);
  window.parent.dispatchEvent(
    new CustomEvent('deviceaction', { detail: action }),
  );
}
