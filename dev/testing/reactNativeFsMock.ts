// The functions of @dr.pogodin/react-native-fs that the native adapters use, on a temporary directory.
import { mkdtempSync, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The space makes a missing URI encoding or decoding fail.
export const CachesDirectoryPath = mkdtempSync(join(tmpdir(), 'app cache-'));

export const { appendFile, rename: moveFile, stat, writeFile } = fs;

export async function exists(path: string) {
  return existsSync(path);
}

export function mkdir(path: string) {
  return fs.mkdir(path, { recursive: true });
}

export async function read(
  path: string,
  length: number,
  position: number,
  encoding: 'ascii' | 'utf8',
) {
  const bytes = await fs.readFile(path);
  return bytes.toString(
    encoding === 'ascii' ? 'latin1' : encoding,
    position,
    position + length,
  );
}

/** Like the library's, it deletes directories recursively and rejects for a missing path. */
export function unlink(path: string) {
  return fs.rm(path, { recursive: true });
}
