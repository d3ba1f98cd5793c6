/** The iOS App Group whose defaults the app and the widget extension share. */
export const APP_GROUP = 'group.app.tawny';

/** Written by the app only. */
export const SNAPSHOT_KEY = 'snapshot';

/** Followed by a night date. Written by the extension, and removed by the app once it is merged. */
export const TAP_KEY_PREFIX = 'tap.';

export const ANDROID_WIDGET_NAME = 'Tonight';
