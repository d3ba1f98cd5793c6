import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileService, type TextFile } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE: TextFile = { name: 'tawny.json', mimeType: 'application/json', text: '{"a":1}' };

function isCacheEmpty() {
  return Paths.cache.list().length === 0;
}

function stubPickedFile(text: string) {
  const copy = new File(Paths.cache, 'picker-copy');
  copy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: copy.uri, lastModified: 0 }],
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('shareFile', () => {
  it('shares a file with the given name, type and text', async () => {
    let sharedFile: unknown;
    jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
      const file = new File(uri);
      sharedFile = { name: file.name, mimeType: options?.mimeType, text: await file.text() };
    });
    await createFileService().shareFile(EXPORT_FILE);
    expect(sharedFile).toEqual(EXPORT_FILE);
  });

  it('keeps the copy after the sheet closes on Android only', async () => {
    await createFileService().shareFile(EXPORT_FILE);
    expect(isCacheEmpty()).toBe(Platform.OS === 'ios');
  });

  it('deletes the copy within five minutes, even when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share'));
    await expect(createFileService().shareFile(EXPORT_FILE)).rejects.toThrow('Failed to share');
    jest.advanceTimersByTime(5 * 60 * 1000);
    expect(isCacheEmpty()).toBe(true);
  });

  it('deletes at launch a copy that an ended process left', () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));
    void createFileService().shareFile(EXPORT_FILE);
    expect(isCacheEmpty()).toBe(false);
    createFileService();
    expect(isCacheEmpty()).toBe(true);
  });
});

describe('pickFile', () => {
  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createFileService().pickFile()).toBeNull();
  });

  it('knows the byte count when the provider reports no size', async () => {
    stubPickedFile('é');
    expect(await createFileService().pickFile()).toMatchObject({
      name: 'backup.json',
      byteCount: 2,
    });
  });

  it('deletes the copy once it is read', async () => {
    stubPickedFile('{}');
    const pickedFile = await createFileService().pickFile();
    expect(await pickedFile?.readText()).toBe('{}');
    expect(isCacheEmpty()).toBe(true);
  });
});
