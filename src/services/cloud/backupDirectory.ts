/** The only directory, under Android's files directory, that Auto Backup includes. */
export const BACKUP_DIRECTORY_NAME = 'backup';
