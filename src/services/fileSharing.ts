export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileSharing {
  /** Offers a JSON file through the share sheet. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
