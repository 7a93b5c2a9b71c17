import type {AxiosRequestConfig} from 'axios';
import type {ComponentType} from 'react';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface PlatformServices {
  buildConfig: BuildConfig;
  auth: AuthService;
  secrets: SecretStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  sharing: Sharing;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket: SocketFactory;
  openSystemSettings: () => Promise<void>;
  /** Themes what the system draws: the keyboard, pickers, share sheets and scroll indicators. */
  setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  PdfView: ComponentType<PdfViewProps>;
}

export interface BuildConfig {
  appVersion: string;
  /** Whether a server address may use `http:`. False in release builds. */
  allowsHttp: boolean;
  /** The server to use until the user enters one, or null to ask at first start. */
  defaultServerUrl: string | null;
}

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export type SignInResult =
  | {status: 'signedIn'; tokens: AuthTokens}
  | {status: 'cancelled'}
  | {status: 'failed'; message: string};

export type RefreshResult =
  {status: 'refreshed'; tokens: AuthTokens} | {status: 'refused'};

export interface AuthService {
  signIn: (serverUrl: string) => Promise<SignInResult>;
  /** Rejects on a network error, a timeout or a 5xx; none of these ends the session. */
  refreshTokens: (
    serverUrl: string,
    refreshToken: string,
  ) => Promise<RefreshResult>;
  revokeToken: (serverUrl: string, refreshToken: string) => Promise<void>;
}

export type SecretName = 'refreshToken' | 'storageKey';

export interface SecretStorage {
  /** Resolves null when the secret is absent, and rejects when the keychain is unreadable. */
  getSecret: (name: SecretName) => Promise<string | null>;
  setSecret: (name: SecretName, value: string) => Promise<void>;
  deleteSecret: (name: SecretName) => Promise<void>;
}

export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  getAllKeys: () => string[];
  clearAll: () => void;
  getSizeBytes: () => number;
}

export interface KeyValueStorage {
  /** `storeId` is used as a file name. `encryptionKey` has 32 ASCII characters. */
  openStore: (storeId: string, encryptionKey?: string) => KeyValueStore;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

/** A temporary copy of a selected file. The caller moves or deletes it. */
export interface SelectedFile {
  path: string;
  fileName: string;
  mimeType: string;
}

export type ImageSelection =
  | {status: 'selected'; files: SelectedFile[]}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface ImagePicker {
  takePhoto: () => Promise<ImageSelection>;
  /** `maxCount` is at least 1. Some system pickers ignore it. */
  selectImages: (maxCount: number) => Promise<ImageSelection>;
}

export interface ResizeOptions {
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG without EXIF data, never enlarged, and resolves its temporary path. */
  resizeToJpeg: (path: string, options: ResizeOptions) => Promise<string>;
}

export type DocumentSelection =
  | {status: 'selected'; file: SelectedFile}
  | {status: 'tooLarge' | 'empty'; fileName: string}
  | {status: 'cancelled'};

export interface DocumentPicker {
  /** Skips the copy when the reported size is 0 or above `maxSizeBytes`. A provider may report no size. */
  selectDocument: (maxSizeBytes: number) => Promise<DocumentSelection>;
}

export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destinationPath: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** Paths are plain absolute paths, not URIs. Each write creates its parent directories and replaces an existing file. */
export interface FileSystem {
  /** Kept by the operating system. Its path can change when the app is updated. */
  durableDirectory: string;
  /** The operating system may delete its contents. */
  cacheDirectory: string;
  /** Resolves null when the file does not exist. */
  getFileSize: (path: string) => Promise<number | null>;
  /** Resolves an empty list when the directory does not exist. */
  listFiles: (directory: string) => Promise<DirectoryEntry[]>;
  copyFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath: (path: string) => Promise<void>;
  /** `end` is exclusive. */
  readBase64Range: (
    path: string,
    start: number,
    end: number,
  ) => Promise<string>;
  /** Resolves the digest in lower-case hexadecimal. */
  computeSha256: (path: string) => Promise<string>;
  /** Resolves the HTTP status, and writes the body for any status. Rejects without a response. */
  downloadToPath: (request: DownloadRequest) => Promise<number>;
  /** Returns the URI for an `Image` source or a `PdfView`. */
  getFileUri: (path: string) => string;
  appendToForm: (form: FormData, fieldName: string, file: SelectedFile) => void;
}

export interface ExportedFile {
  /** A path under `cacheDirectory` whose last segment is the name that the user sees. */
  path: string;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  shareFile: (file: ExportedFile) => Promise<void>;
  saveFile: (file: ExportedFile) => Promise<'saved' | 'cancelled'>;
}

export interface SocketOptions {
  url: string;
  accessToken: string;
  onOpen: () => void;
  onMessage: (data: string) => void;
  onClose: () => void;
}

export type SocketFactory = (options: SocketOptions) => {close: () => void};

export interface PdfViewProps {
  uri: string;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (reason: 'passwordProtected' | 'unreadable') => void;
}
