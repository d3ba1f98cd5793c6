import type { FileService } from '../../src/services/files';

/** Shares a file as a download, and picks one with the browser's file chooser. */
export const browserFiles: FileService = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    }),
};
