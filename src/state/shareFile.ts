import { UserError } from './errors';
import type { FileService, TextFile } from '../services/files';

/** Rejects with a `UserError` if the file cannot be created or shared. */
export async function shareFile(
  files: FileService,
  createFile: () => TextFile | Promise<TextFile>,
): Promise<void> {
  try {
    await files.shareFile(await createFile());
  } catch (cause) {
    throw new UserError('That file couldn’t be shared. Please try again.', { cause });
  }
}
