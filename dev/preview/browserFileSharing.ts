import type { FileSharing } from '@/services/fileSharing';

/** A download stands in for the share sheet, and a file input for the picker. */
export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, text) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    anchor.download = fileName;
    anchor.click();
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  },
};
