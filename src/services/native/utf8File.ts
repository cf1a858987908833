import { appendFile, read, writeFile } from '@dr.pogodin/react-native-fs';

// Hermes implements TextDecoder, but React Native's types do not declare it.
declare const TextDecoder: new (
  encoding: string,
  options: { fatal: boolean; ignoreBOM: boolean },
) => { decode(bytes: Uint8Array, options: { stream: boolean }): string };

/** The library converts to and from Base64 in JavaScript, so one call for a large file would freeze the screen. */
const CHUNK_LENGTH = 128 * 1024;

export async function writeUtf8File(path: string, text: string): Promise<void> {
  await writeFile(path, '', 'utf8');
  let startIndex = 0;
  while (startIndex < text.length) {
    // A chunk ends at a line break, which cannot lie inside a surrogate pair.
    const breakIndex = text.indexOf('\n', startIndex + CHUNK_LENGTH);
    const endIndex = breakIndex === -1 ? text.length : breakIndex;
    await appendFile(path, text.slice(startIndex, endIndex), 'utf8');
    startIndex = endIndex;
  }
}

/** Rejects at the first chunk that is not valid UTF-8, so a video picked by mistake is never loaded whole. */
export async function readUtf8File(
  path: string,
  byteCount: number,
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  const chunks: string[] = [];
  for (let position = 0; position < byteCount; position += CHUNK_LENGTH) {
    // The 'utf8' encoding replaces invalid bytes silently; 'ascii' returns one character per byte.
    const binaryString = await read(path, CHUNK_LENGTH, position, 'ascii');
    const bytes = Uint8Array.from(binaryString, character =>
      character.charCodeAt(0),
    );
    const hasMoreChunks = position + CHUNK_LENGTH < byteCount;
    chunks.push(decoder.decode(bytes, { stream: hasMoreChunks }));
  }
  return chunks.join('');
}
