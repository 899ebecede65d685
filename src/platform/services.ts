import type { AxiosAdapter } from 'axios';
import type { View } from 'react-native';
import type { Detection, DetectionOptions } from '@/domain/detection';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Writes all of `entries` or none, also when the app is killed. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/**
 * Every `path` is relative to the app's private directory, whose absolute location changes on an
 * iOS update. Writing creates missing directories and replaces an existing file.
 */
export interface FileSystem {
  /** Returns a URI for `<Image>`. It is valid for this launch only, so never store it. */
  getUri(path: string): string;
  /** Moves a temporary file, from the camera or a view capture, into the private directory. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory. A missing one is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns null when there is no such file. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns an empty list when there is no such directory. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Returns the lowercase hex SHA-256 of the file's bytes. */
  hashFile(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readLeadingBytes(path: string, byteCount: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface HttpTransport {
  baseUrl: string;
  adapter: AxiosAdapter;
  /** Returns a request body that makes `adapter` send the bytes of the file at `path`. */
  createFileBody(path: string): unknown;
}

export type PhotoResult =
  /** `width` and `height` are those of the upright photo. */
  | { status: 'captured'; temporaryUri: string; width: number; height: number }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

export interface Camera {
  /** Shows the system prompt when it still can. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  takePhoto(): Promise<PhotoResult>;
}

export interface RingDetector {
  /** Resolves to null when the photo at `path` shows no rings. */
  detectRings(path: string, options: DetectionOptions): Promise<Detection | null>;
}

export interface CaptureOptions {
  format: 'jpg' | 'png';
  widthPx: number;
  heightPx: number;
}

export interface Imaging {
  /** Renders a mounted view to a temporary file and returns its URI. */
  captureView(view: View, options: CaptureOptions): Promise<string>;
  /** Returns the image at `path` as an upright JPEG whose long side is at most `maxSidePx`. */
  resizeImage(path: string, maxSidePx: number): Promise<Uint8Array>;
}

export interface Crypto {
  /** Returns the lowercase hex SHA-256 of the UTF-8 bytes of `text`. */
  hashText(text: string): Promise<string>;
  createUuid(): string;
}

export interface CredentialStore {
  getRefreshToken(): Promise<string | null>;
  setRefreshToken(refreshToken: string): Promise<void>;
  removeRefreshToken(): Promise<void>;
}

export interface Network {
  /** Resolves to false only when the device is known to have no connection. */
  isConnected(): Promise<boolean>;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Documents {
  /** Reads a bundled TrueType font; `fontFamily` is a value of `fontFamilies`. */
  readFont(fontFamily: string): Promise<Uint8Array>;
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  sharePdf(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Removes the copy that the last `sharePdf` left for the receiving app. */
  removeSharedPdf(): Promise<void>;
}

export interface Localization {
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
  /** Returns a BCP 47 tag for formatting dates and times. */
  getLocale(): string;
}

export interface RangeAids {
  setKeepAwake(isEnabled: boolean): void;
  /** Sounds a loud tone, also in silent mode, and vibrates. */
  playSignal(signal: 'start' | 'stop'): void;
}

/** Everything that the app needs from the device. The entry point passes an implementation. */
export interface PlatformServices {
  camera: Camera;
  credentials: CredentialStore;
  crypto: Crypto;
  detector: RingDetector;
  documents: Documents;
  files: FileSystem;
  http: HttpTransport;
  imaging: Imaging;
  localization: Localization;
  network: Network;
  rangeAids: RangeAids;
  storage: KeyValueStorage;
}
