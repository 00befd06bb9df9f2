import type { PaperSize } from './paper';

export type Unsubscribe = () => void;

/** A call takes fewer than 999 keys. `setMany` is atomic; concurrent calls are not ordered. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** A file in the app's sandbox. It has no absolute path, because iOS moves the sandbox on update. */
export interface AppFile {
  directory: 'documents' | 'caches';
  name: string;
}

export type FileEncoding = 'utf8' | 'base64';

export interface FileService {
  hasFile(file: AppFile): Promise<boolean>;
  readFile(file: AppFile, encoding: FileEncoding): Promise<string>;
  /** Replaces an existing file. */
  writeFile(file: AppFile, contents: string, encoding: FileEncoding): Promise<void>;
  /** Creates a missing file. */
  appendFile(file: AppFile, contents: string, encoding: FileEncoding): Promise<void>;
  /** Resolves also when the file is missing. */
  deleteFile(file: AppFile): Promise<void>;
  appendToForm(form: FormData, fieldName: string, file: AppFile, mimeType: string): Promise<void>;
}

export type ImageMimeType = 'image/png' | 'image/jpeg';

export type ImagePickerResult =
  | { status: 'picked'; base64: string; mimeType: ImageMimeType }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ImagePicker {
  /** The image is downscaled so that neither side exceeds `maxPixels`. */
  pickImage(maxPixels: number): Promise<ImagePickerResult>;
}

export interface PdfRequest {
  html: string;
  /** The final name, with the `.pdf` extension. */
  fileName: string;
  paperSize: PaperSize;
}

export interface PdfRenderer {
  /** Writes the PDF to the caches directory, replacing a file of the same name. */
  renderPdf(request: PdfRequest): Promise<AppFile>;
}

export interface ShareRequest {
  subject: string;
  message?: string;
  attachment?: { file: AppFile; mimeType: string };
}

export interface FileExporter {
  /** Resolves when the share sheet closes. Android does not report whether anything was sent. */
  share(request: ShareRequest): Promise<void>;
  printPdf(file: AppFile): Promise<void>;
  saveToFiles(file: AppFile, mimeType: string): Promise<'saved' | 'cancelled'>;
}

export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface SubscriptionPlan {
  title: string;
  /** The store's localized price, such as "$9.99". */
  priceText: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

export interface StoreEntitlement {
  isPro: boolean;
  /** Informational: a grace period is entitled after this time. `null` on Google Play. */
  expiresAt: string | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every method rejects when the store is unreachable or refuses; the entitlement is then unknown. */
export interface BillingService {
  manageSubscriptionUrl: string;
  getPlan(): Promise<SubscriptionPlan>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}

export interface Clock {
  getNow(): Date;
}
