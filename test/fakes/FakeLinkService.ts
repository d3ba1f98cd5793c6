import type { LinkService } from '../../src/services/links';

export class FakeLinkService implements LinkService {
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }
}
