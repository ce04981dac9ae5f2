import type { ComponentType } from 'react';

import type { DevicePlatform, PhotoSource } from '../types';

export interface SecureStorage {
  readSessionToken(): Promise<string | null>;
  writeSessionToken(token: string): Promise<void>;
  deleteSessionToken(): Promise<void>;
  /** The tokens of sessions whose sign-out has not reached the server. */
  readTokensToRevoke(): Promise<string[]>;
  writeTokensToRevoke(tokens: string[]): Promise<void>;
}

/** "Online" means that the Tidystar server answers, not only that a network is connected. */
export interface Connectivity {
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks now instead of at the next poll. */
  refresh(): void;
}

interface Haptics {
  playTap(): void;
  playSuccess(): void;
  playError(): void;
}

/** A file that the API serves. */
export interface Download {
  url: string;
  token: string;
  fileName: string;
  mimeType: 'application/json' | 'text/csv';
}

export interface Speech {
  /** Interrupts what is being spoken. `language` is a BCP 47 tag. */
  speak(text: string, language: string): void;
  stop(): void;
}

export interface Sharing {
  /** Opens the share sheet once the file is complete, and deletes the file afterwards. */
  shareDownload(download: Download): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export type PickResult = { status: 'picked'; uri: string } | { status: 'canceled' | 'denied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PickResult>;
  /** Returns the result of a picker during which Android destroyed the app's activity. */
  getPendingResult(): Promise<PickResult>;
}

/** The photos of queued submissions. They are identified by file name, because iOS changes the path on update. */
export interface PhotoFiles {
  /** Stores the image at `uri` as a JPEG of the upload size, and returns the file name. */
  savePhoto(uri: string): Promise<string>;
  /** Returns a value for `FormData.append`, or null if the file is missing. */
  readPhoto(fileName: string): Promise<Blob | null>;
  deletePhoto(fileName: string): Promise<void>;
  listPhotos(): Promise<string[]>;
}

/** "denied" can be changed only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface Reminder {
  id: string;
  /** An RFC 3339 instant. */
  fireAt: string;
  title: string;
  body: string;
  data: { type: 'reminder'; childId: string; instanceId: string };
}

export interface Notifications {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Schedules `reminders` and cancels every other scheduled notification. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Returns the APNs or FCM token. Rejects where there is none, as on Android without Firebase. */
  getPushToken(): Promise<{ token: string; platform: DevicePlatform }>;
  /** Reports the data of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** The initial value. Only its local date or its local time is meaningful. */
  value: Date;
  minimumDate?: Date;
  onSelect: (value: Date) => void;
  onCancel: () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** The phone features that an entry point hands to the app. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  haptics: Haptics;
  sharing: Sharing;
  speech: Speech;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  notifications: Notifications;
  crashReporter: CrashReporter;
  /** Opens the app's page in the system settings. */
  openSettings(): void;
  /** Blanks the app's preview in Android's list of recent apps, which also blocks screenshots. No effect on iOS. */
  setRecentsPreviewHidden(isHidden: boolean): void;
  getDeviceName(): string | undefined;
  /** Returns an IANA time zone name. */
  getTimezone(): string;
}
