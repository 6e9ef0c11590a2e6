import { jest } from '@jest/globals';
import type { PermissionName, Permissions } from '../../src/device/permissions';
import type { PushGateway, PushMessage } from '../../src/device/push';
import type { Sharing } from '../../src/device/sharing';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeConnectivity() {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

export function createFakePermissions() {
  const deniedNames = new Set<PermissionName>();
  const isGranted = async (name: PermissionName) => !deniedNames.has(name);
  return {
    check: jest.fn(isGranted),
    request: jest.fn(isGranted),
    openSettings: jest.fn<Permissions['openSettings']>(async () => {}),
    deny: (name: PermissionName) => deniedNames.add(name),
    grant: (name: PermissionName) => deniedNames.delete(name),
  };
}

export function createFakePushGateway() {
  const emitter = createEmitter<PushMessage>();
  return {
    register: jest.fn<PushGateway['register']>(),
    onMessage: emitter.subscribe,
    deliver: emitter.emit,
  };
}

export function createFakeSharing() {
  let clipboardText = '';
  return {
    shareText: jest.fn<Sharing['shareText']>(async () => {}),
    shareFile: jest.fn<Sharing['shareFile']>(async () => {}),
    composeSms: jest.fn<Sharing['composeSms']>(async () => {}),
    openUrl: jest.fn<Sharing['openUrl']>(async () => {}),
    copyText: jest.fn((text: string) => {
      clipboardText = text;
    }),
    readClipboardText: jest.fn(async () => clipboardText),
  };
}
