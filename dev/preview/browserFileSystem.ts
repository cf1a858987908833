import type { FileSystemService } from '../../src/services/fileSystem';
import { toPickedFile } from '../services/fakeFileSystemService';

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export function createBrowserFileSystem(): FileSystemService {
  const objectUrls: string[] = [];
  return {
    async shareFile({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), {
        href,
        download: name,
      }).click();
      return 'shared';
    },
    pickFile: () =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
        });
        input.onchange = () =>
          resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
        input.oncancel = () => resolve(null);
        input.click();
      }),
    async clearCachedFiles() {
      objectUrls.splice(0).forEach(URL.revokeObjectURL);
    },
  };
}
