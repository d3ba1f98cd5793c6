import type { TestStore } from '../createTestStore';

export async function exportText({ actions, services }: TestStore): Promise<string> {
  await actions.exportBackup();
  return services.files.sharedFiles.at(-1)!.text;
}

export async function importText({ actions, services }: TestStore, text: string): Promise<void> {
  services.files.setPickedText(text);
  await actions.importBackup((await actions.pickBackup())!);
}
