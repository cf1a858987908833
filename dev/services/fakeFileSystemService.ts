import type {
  FileSystemService,
  PickedFile,
  SharedFile,
} from '../../src/services/fileSystem';

export interface FakeFileSystemService extends FileSystemService {
  getCachedFiles(): SharedFile[];
}

export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    // Like the phone's decoder, this one rejects invalid UTF-8 and keeps a byte-order mark.
    readText: async () =>
      new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
        await file.arrayBuffer(),
      ),
  };
}

export function createFakeFileSystemService(): FakeFileSystemService {
  let cachedFiles: SharedFile[] = [];
  return {
    async shareFile(file) {
      cachedFiles.push(file);
      return 'shared';
    },
    pickFile: async () => null,
    async clearCachedFiles() {
      cachedFiles = [];
    },
    getCachedFiles: () => cachedFiles,
  };
}
