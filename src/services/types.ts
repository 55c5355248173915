import type { ComponentType } from 'react';

import type { Entitlement, NotificationRequest } from '@/domain';

type Unsubscribe = () => void;

/** The subset of an MMKV instance that storage uses. A call that throws has no effect. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  clearAll(): void;
  trim(): void;
}

export interface Clock {
  getNow(): Date;
}

export interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface SnapshotFiles {
  getSnapshotRevision(): number | undefined;
  readSnapshot(): Promise<string>;
  /** The previous snapshot stays readable until the new one is complete. */
  writeSnapshot(revision: number, content: string): Promise<void>;
  deleteSnapshot(): void;
}

export interface FileService extends SnapshotFiles {
  /** Resolves when the share sheet closes; the platforms do not report whether a copy was saved. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to false when the directory picker is cancelled. */
  saveFilesToDirectory(files: readonly TextFile[]): Promise<boolean>;
  pickFile(): Promise<PickedFile | undefined>;
  /** Deletes the app's copies of shared and picked files. */
  deleteCachedExports(): void;
}

export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationService {
  /** Must precede `requestPermission` and `scheduleRequest`: it creates Android's channel. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  listScheduledIdentifiers(): Promise<string[]>;
  /** Replaces a request that has the same identifier. */
  scheduleRequest(request: NotificationRequest): Promise<void>;
  cancelRequest(identifier: string): Promise<void>;
  /** Cancels every request and removes delivered notifications. */
  clearNotifications(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (reminderId: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface StoreProduct {
  productId: string;
  displayName: string;
  /** Localized by the store. */
  displayPrice: string;
  /** An ISO 8601 duration, such as P1Y. */
  billingPeriod: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'pending' | 'cancelled' | 'unavailable' };

export interface StoreStatus {
  entitlement: Entitlement;
  /** A purchase awaits payment or approval. Only Google Play lists such purchases. */
  isPending: boolean;
}

/** Queries reject when the store is unavailable. */
export interface Billing {
  fetchStoreProduct(productId: string): Promise<StoreProduct>;
  getStatus(): Promise<StoreStatus>;
  /** Requires a preceding `fetchStoreProduct` for `productId`. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves to `cancelled` when the user dismisses the store's sign-in sheet. */
  restore(): Promise<StoreStatus | 'cancelled'>;
  /** Reports purchases that complete or end outside a `purchase` call. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  onChange(value: string): void;
  textStyle: { color: string; fontFamily: string; fontSize: number };
  accentColor: string;
}

/** Everything that differs between the production entry and the dev entry. */
export interface Services {
  billing: Billing;
  notifications: NotificationService;
  files: FileService;
  createKeyValueStore(id: string): KeyValueStore;
  clock: Clock;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
