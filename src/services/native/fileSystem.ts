import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileSystemService } from '../fileSystem';
import {
  clearCacheDirectory,
  deleteIfExists,
  prepareCachePath,
  toFilePath,
  toFileUri,
} from './cacheDirectory';
import { readUtf8File, writeUtf8File } from './utf8File';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: Android's document providers disagree on the MIME type of a CSV file.
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy the picked file: ${copy.copyError}`);
  }
  // keepLocalCopy writes to a randomly named directory, which clearCachedFiles would miss.
  const path = await prepareCachePath(fileName);
  await deleteIfExists(path);
  await moveFile(toFilePath(copy.localUri), path);
  return path;
}

export function createFileSystemService(): FileSystemService {
  let pickCount = 0;
  return {
    async shareFile({ name, mimeType, text }) {
      const path = await prepareCachePath(name);
      await writeUtf8File(path, text);
      // The file stays in the cache: on Android the receiving app reads it after this resolves.
      const { success } = await Share.open({
        url: toFileUri(path),
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },

    async pickFile() {
      const document = await pickDocument();
      if (document === null) {
        return null;
      }
      const name = document.name ?? '';
      if (document.size === 0) {
        // On Android, keepLocalCopy reports an empty file as a copy error.
        return { name, byteCount: 0, readText: async () => '' };
      }
      pickCount += 1;
      const path = await copyToCache(document.uri, `import-${pickCount}`);
      const { size } = await stat(path);
      return {
        name,
        byteCount: size,
        readText: () => readUtf8File(path, size),
      };
    },

    clearCachedFiles: clearCacheDirectory,
  };
}
