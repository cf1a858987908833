export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8, and rejects when it is not valid UTF-8. */
  readText(): Promise<string>;
}

export interface FileSystemService {
  /** Writes `file` to the cache directory and opens the share sheet. */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
  /** Opens the document picker; `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the shared files, picked copies and recordings left in the cache directory. */
  clearCachedFiles(): Promise<void>;
}

/** Whether `readText` rejected because of invalid UTF-8, which TextDecoder reports as a TypeError. */
export function isEncodingError(error: unknown): boolean {
  return (error as Error).name === 'TypeError';
}
