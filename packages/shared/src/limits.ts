export const PAGE_SIZE = 30;
export const OFFLINE_ARTICLES = 200;
export const OFFLINE_CVES = 500;
export const SEARCH_LENGTH = { min: 2, max: 200 } as const;
export const ALERT_VALUE_LENGTH = { min: 2, max: 60 } as const;
export const PASSCODE_DIGITS = 6;
