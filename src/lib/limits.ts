export const MAX_SERVICE_COUNT = 1000;
export const MAX_CODES_PER_SERVICE = 50;

export const MAX_NAME_LENGTH = 60;
export const MAX_ACCOUNT_LABEL_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const MAX_LOW_THRESHOLD = 10;

/** Counted as typed. */
export const MIN_CODE_LENGTH = 4;
/** Counted without spaces and dashes. */
export const MAX_CODE_LENGTH = 64;
/** Counted with spaces and dashes. */
export const MAX_STORED_CODE_LENGTH = 256;

export const MIN_PIN_LENGTH = 6;
export const MAX_PIN_LENGTH = 12;
export const MIN_PDF_PASSWORD_LENGTH = 8;

export const MAX_CODES_TEXT_BYTES = 20 * 1024;
export const MAX_RESTORE_FILE_BYTES = 25 * 1024 * 1024;
