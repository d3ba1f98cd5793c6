import { requireNativeModule } from 'expo';

interface StorageModule {
  /** The archived iCloud identity token. `null` when signed out, or with iCloud Drive off. */
  getCloudIdentity(): string | null;
  /** Compares the tokens, because two archives of one token can differ. */
  isCurrentCloudIdentity(identity: string): boolean;
  /** Keeps the defaults of `appGroup` out of the device backup. */
  excludeAppGroupFromBackup(appGroup: string): void;
}

/** The Swift in modules/tawny-storage. Only an `.ios.ts` adapter can import it. */
export const storageModule = requireNativeModule<StorageModule>('TawnyStorage');
