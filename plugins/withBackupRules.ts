import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';
import { BACKUP_DIRECTORY_NAME } from '../src/services/cloud/backupDirectory';

const INCLUDE_RULE = `<include domain="file" path="${BACKUP_DIRECTORY_NAME}/" />`;

/** Read by Android 11 and earlier. */
const FULL_BACKUP_CONTENT = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${INCLUDE_RULE}
</full-backup-content>
`;

/** Read by Android 12 and later. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_RULE}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_RULE}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Limits Auto Backup to the `CloudStore` directory. Without rules Android also uploads the
 * AsyncStorage database, which holds the health events.
 */
export const withBackupRules: ConfigPlugin = (config) => {
  config = withAndroidFile(config, {
    relativePath: 'res/xml/full_backup_content.xml',
    contents: FULL_BACKUP_CONTENT,
  });
  config = withAndroidFile(config, {
    relativePath: 'res/xml/data_extraction_rules.xml',
    contents: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
