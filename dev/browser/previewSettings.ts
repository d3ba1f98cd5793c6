/** The `sessionStorage` key from which the preview reads its settings. Browser tests set it. */
export const PREVIEW_SETTINGS_KEY = 'previewSettings';
/** The `sessionStorage` key of the sign-in token. */
export const PREVIEW_TOKEN_KEY = 'previewToken';

export interface PreviewSettings {
  clockOffsetMs?: number;
  apiUrl?: string;
}
