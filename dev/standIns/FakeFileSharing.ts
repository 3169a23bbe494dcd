import type { FileSharing, PickedFile } from '@/services/fileSharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** What the picker returns; null stands for a cancelled picker. */
  pickedFile: PickedFile | null = null;

  async shareJsonFile(fileName: string, text: string): Promise<void> {
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }
}
