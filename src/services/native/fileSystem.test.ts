import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import Share from 'react-native-share';
import { createFileSystemService } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/reactNativeFsMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const fileSystem = createFileSystemService();
const csvFile = { name: 'März #1.csv', mimeType: 'text/csv', text: 'Chá,4.35' };

function mockPickedFile(content, size = Buffer.byteLength(content)) {
  jest
    .mocked(pick)
    .mockResolvedValue([
      { uri: 'content://downloads/7', name: 'bank export.csv', size },
    ]);
  jest.mocked(keepLocalCopy).mockImplementation(async ({ files }) => {
    if (content.length === 0) {
      return [
        {
          status: 'error',
          copyError: 'No data was copied to the destination file',
        },
      ];
    }
    const path = join(
      mkdtempSync(`${CachesDirectoryPath}/`),
      files[0].fileName,
    );
    writeFileSync(path, content);
    return [{ status: 'success', localUri: pathToFileURL(path).href }];
  });
}

function listCachedFiles() {
  return readdirSync(CachesDirectoryPath, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

beforeEach(() => {
  mkdirSync(CachesDirectoryPath, { recursive: true });
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});

afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

describe('shareFile', () => {
  test('shares a file URL that holds the text as UTF-8', async () => {
    await fileSystem.shareFile(csvFile);
    const [{ url }] = jest.mocked(Share.open).mock.lastCall;
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('Chá,4.35');
  });

  test('writes a text of several chunks unchanged', async () => {
    const text = '🍵🍵€\n'.repeat(60_000);
    await fileSystem.shareFile({ ...csvFile, text });
    const [{ url }] = jest.mocked(Share.open).mock.lastCall;
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe(text);
  });

  test('replaces an earlier file of the same name', async () => {
    await fileSystem.shareFile(csvFile);
    await fileSystem.shareFile({ ...csvFile, text: 'Tee' });
    const [{ url }] = jest.mocked(Share.open).mock.lastCall;
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('Tee');
  });

  test('returns shared when a target is chosen', async () => {
    expect(await fileSystem.shareFile(csvFile)).toBe('shared');
  });

  test('keeps the file for the receiving app', async () => {
    await fileSystem.shareFile(csvFile);
    expect(listCachedFiles()).toEqual(['März #1.csv']);
  });

  test('returns cancelled when the share sheet is dismissed', async () => {
    jest
      .mocked(Share.open)
      .mockImplementation(async ({ failOnCancel = true }) => {
        if (failOnCancel) {
          throw new Error('User did not share');
        }
        return { success: false, dismissedAction: true, message: 'CANCELED' };
      });
    expect(await fileSystem.shareFile(csvFile)).toBe('cancelled');
  });

  test('rejects when the share sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));
    await expect(fileSystem.shareFile(csvFile)).rejects.toThrow(
      'activityError',
    );
  });
});

describe('pickFile', () => {
  test('returns the name and the byte count', async () => {
    mockPickedFile('Chá');
    expect(await fileSystem.pickFile()).toMatchObject({
      name: 'bank export.csv',
      byteCount: 4,
    });
  });

  test('measures a file whose provider reports no size', async () => {
    mockPickedFile('Chá', null);
    expect(await fileSystem.pickFile()).toMatchObject({ byteCount: 4 });
  });

  test.each([
    ['multi-byte characters', 'Chá,€4.35,🍵'],
    ['a byte-order mark', '\uFEFFdate'],
    ['a literal replacement character', 'Ch\uFFFD'],
    ['characters that span two chunks', '€'.repeat(100_000)],
    ['no content', ''],
  ])('reads a file with %s unchanged', async (_description, text) => {
    mockPickedFile(text);
    const file = await fileSystem.pickFile();
    expect(await file.readText()).toBe(text);
  });

  test('rejects a read of invalid UTF-8', async () => {
    mockPickedFile(Buffer.from('Chá,4.35', 'latin1'));
    const file = await fileSystem.pickFile();
    await expect(file.readText()).rejects.toThrow('not valid');
  });

  test('returns null when the picker is cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await fileSystem.pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(fileSystem.pickFile()).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  test('rejects when the file cannot be copied', async () => {
    mockPickedFile('Chá');
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', copyError: 'Permission denied' }]);
    await expect(fileSystem.pickFile()).rejects.toThrow(
      'Failed to copy the picked file: Permission denied',
    );
  });
});

describe('clearCachedFiles', () => {
  test('deletes shared files and picked copies', async () => {
    mockPickedFile('Chá');
    await fileSystem.pickFile();
    await fileSystem.shareFile(csvFile);
    await fileSystem.clearCachedFiles();
    expect(listCachedFiles()).toEqual([]);
  });

  test('keeps the cache files of other libraries', async () => {
    writeFileSync(join(CachesDirectoryPath, 'Cache.db'), '');
    await fileSystem.clearCachedFiles();
    expect(listCachedFiles()).toEqual(['Cache.db']);
  });
});
