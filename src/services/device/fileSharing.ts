import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/services/fileSharing';

export const deviceFileSharing: FileSharing = {
  async shareJsonFile(fileName, text) {
    // The file stays in the cache, because an Android app can read it after `shareAsync` has resolved.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // There is no type filter, because mail and storage apps often label JSON as text or as binary data.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
