export interface SecureStorage {
  readSessionToken(): Promise<string | null>;
  writeSessionToken(token: string): Promise<void>;
  deleteSessionToken(): Promise<void>;
}

/** "Online" means that the Tidystar server answers, not only that a network is connected. */
export interface Connectivity {
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks now instead of at the next poll. */
  refresh(): void;
}

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
  playError(): void;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

/** The phone features that an entry point hands to the app. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  haptics: Haptics;
  sharing: Sharing;
  getDeviceName(): string | undefined;
  /** Returns an IANA time zone name. */
  getTimezone(): string;
}
