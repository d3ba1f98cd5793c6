import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Offers `file` through the system share sheet. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to `null` when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}

const TRANSFER_DIRECTORY_NAME = 'transfer';

/** Android's share sheet returns before the receiving app has read the file. */
const ANDROID_SHARE_RETENTION_MS = 5 * 60 * 1000;

/**
 * Shared and picked files pass through one cache directory. It is deleted after each transfer, and
 * again at launch in case the process ended first.
 */
export function createFileService(): FileService {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME);
  let cleanupTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteDirectory(): void {
    clearTimeout(cleanupTimer);
    try {
      if (directory.exists) directory.delete();
    } catch {
      // A failed cleanup must not fail the launch or the transfer. The next one retries it.
    }
  }

  function prepareFile(name: string): File {
    deleteDirectory();
    directory.create({ idempotent: true });
    return new File(directory, name);
  }

  deleteDirectory();

  return {
    async shareFile({ name, mimeType, text }) {
      try {
        const file = prepareFile(name);
        file.write(text);
        await shareAsync(file.uri, { mimeType });
      } finally {
        if (Platform.OS === 'ios') deleteDirectory();
        else cleanupTimer = setTimeout(deleteDirectory, ANDROID_SHARE_RETENTION_MS);
      }
    },

    async pickFile() {
      // There is no type filter, because file providers disagree on the MIME type of JSON.
      const result = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return null;

      const copy = new File(asset.uri);
      await copy.move(prepareFile('picked'), { overwrite: true });
      return {
        name: asset.name,
        byteCount: copy.size,
        readText: () => copy.text().finally(deleteDirectory),
      };
    },
  };
}
