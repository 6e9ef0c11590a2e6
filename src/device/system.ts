export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface SystemInfo {
  appVersion: string;
  /** Manufacturer and model, such as `Samsung SM-A546E`. */
  deviceModel: string;
  /** Name and version, such as `Android 15`. */
  operatingSystem: string;
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
}
