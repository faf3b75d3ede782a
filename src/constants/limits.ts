export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MINUTES = 24 * 60;

export const MAX_URL_LENGTH = 4096;
export const MAX_BRIGHTNESS = 100;
export const MAX_STANDBY_MINUTES = 240;
export const MAX_IDLE_RETURN_MINUTES = 240;
export const MAX_REFRESH_MINUTES = 1440;
export const MIN_API_PORT = 1024;
export const MAX_API_PORT = 65535;
export const MIN_TEMPERATURE_C = -90;
export const MAX_TEMPERATURE_C = 60;

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const RECOVERY_CODE_LENGTH = 12;
export const API_TOKEN_LENGTH = 32;

export const CORNER_HOLD_MS = 3 * SECOND_MS;
/** A second tap within this time belongs to the first. */
export const DOUBLE_TAP_MS = 500;
export const TRIAL_DURATION_MS = 24 * HOUR_MS;
export const KEYSTORE_TIMEOUT_MS = 10 * SECOND_MS;
