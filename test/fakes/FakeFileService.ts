import type { FileService, PickedFile, TextFile } from '../../src/services/files';

export class FakeFileService implements FileService {
  readonly sharedFiles: TextFile[] = [];
  /** `null` cancels the picker. */
  pickedFile: PickedFile | null = null;

  async shareFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  setPickedText(text: string, name = 'backup.json'): void {
    this.pickedFile = { name, byteCount: Buffer.byteLength(text), readText: async () => text };
  }
}
