import type { SystemUiService } from '../../src/services/systemUi';
import type { Appearance } from '../../src/state';

export class FakeSystemUiService implements SystemUiService {
  isSplashVisible = true;
  appearance: Appearance = 'auto';
  rootBackground: string | null = null;

  keepSplashVisible(): void {
    this.isSplashVisible = true;
  }

  hideSplash(): void {
    this.isSplashVisible = false;
  }

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }

  setRootBackground(color: string): void {
    this.rootBackground = color;
  }
}
