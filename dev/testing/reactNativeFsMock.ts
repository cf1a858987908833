// The functions of @dr.pogodin/react-native-fs that the native adapters use, on a temporary directory.
import { mkdtempSync, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The space makes a missing URI encoding or decoding fail.
export const CachesDirectoryPath = mkdtempSync(join(tmpdir(), 'app cache-'));

export const { rename: moveFile, stat, writeFile } = fs;

export async function exists(path: string) {
  return existsSync(path);
}

export function mkdir(path: string) {
  return fs.mkdir(path, { recursive: true });
}

export function readFile(path: string, encoding: 'ascii' | 'utf8') {
  return fs.readFile(path, encoding === 'ascii' ? 'latin1' : encoding);
}

/** Like the library's, it deletes directories recursively and rejects for a missing path. */
export function unlink(path: string) {
  return fs.rm(path, { recursive: true });
}
