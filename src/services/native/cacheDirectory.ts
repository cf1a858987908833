import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

// A subdirectory, so that clearing it leaves the files of React Native and the system alone.
const CACHE_DIRECTORY = `${CachesDirectoryPath}/dotworth`;

/** Returns the path for `fileName`, creating the cache directory, which the system may purge at any time. */
export async function prepareCachePath(fileName: string): Promise<string> {
  await mkdir(CACHE_DIRECTORY);
  return `${CACHE_DIRECTORY}/${fileName}`;
}

export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function clearCacheDirectory(): Promise<void> {
  return deleteIfExists(CACHE_DIRECTORY);
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}
