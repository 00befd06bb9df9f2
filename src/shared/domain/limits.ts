export const MAX_QUANTITY = 1_000_000;
export const MAX_UNIT_PRICE = 10_000_000;
export const UNIT_PRICE_DECIMALS = 4;
/** Exclusive. */
export const TOTAL_LIMIT = 1_000_000_000;
export const MAX_LINE_COUNT = 500;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_RECORD_BYTES = 1_000_000;
