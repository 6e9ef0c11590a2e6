/**
 * Fails the frame's traffic to other hosts while the `airplaneMode` setting is on.
 * It loads before the app, because libraries capture these globals on import.
 */
import { getSetting, subscribeToSetting } from '../settings';

const openConnections = new Set<() => void>();

function isRemote(url: string | URL): boolean {
  const { host } = new URL(url, location.href);
  return host !== '' && host !== location.host;
}

/** Calls `disconnect` once airplane mode is on. Returns the function that cancels this. */
function trackConnection(disconnect: () => void): () => void {
  if (getSetting('airplaneMode')) {
    queueMicrotask(disconnect);
  } else {
    openConnections.add(disconnect);
  }
  return () => openConnections.delete(disconnect);
}

subscribeToSetting('airplaneMode', () => {
  if (getSetting('airplaneMode')) {
    openConnections.forEach(disconnect => disconnect());
    openConnections.clear();
  }
});

window.XMLHttpRequest = class extends XMLHttpRequest {
  send(body?: Document | XMLHttpRequestBodyInit | null): void {
    const untrack = trackConnection(() => {
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    });
    this.addEventListener('loadend', untrack);
    if (!getSetting('airplaneMode')) {
      super.send(body);
    }
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (isRemote(url)) {
      this.addEventListener(
        'close',
        trackConnection(() => this.close()),
      );
    }
  }

  /** A lost connection drops data silently, whereas a closing socket logs an error. */
  send(data: Parameters<WebSocket['send']>[0]): void {
    if (this.readyState < WebSocket.CLOSING) {
      super.send(data);
    }
  }
};

const browserFetch = window.fetch;
window.fetch = (input: RequestInfo | URL, options?: RequestInit) =>
  getSetting('airplaneMode') &&
  isRemote(input instanceof Request ? input.url : input)
    ? Promise.reject(new TypeError('Airplane mode is on.'))
    : browserFetch(input, options);
