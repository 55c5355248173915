/** The id of the auto-renewing subscription in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'pourbook_pro';

/** Applies to store queries, never to the store's payment or sign-in sheet. */
export const STORE_TIMEOUT_MS = 15_000;
