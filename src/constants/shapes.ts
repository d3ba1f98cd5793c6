/** The outline of a drop in a 24 × 32 box. */
export const DROP_PATH = 'M12 1C9.5 4.5 1 13.8 1 20a11 11 0 0 0 22 0C23 13.8 14.5 4.5 12 1Z';
