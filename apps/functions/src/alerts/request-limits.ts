/** Firestore's limit for `in` and `array-contains-any`. */
export const VALUES_PER_QUERY = 30;
export const DOCUMENTS_PER_REQUEST = 1000;
export const PARALLEL_REQUESTS = 16;
