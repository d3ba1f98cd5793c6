export { ImportBackupSheet as default } from '../../src/features/settings/ImportBackupSheet';
