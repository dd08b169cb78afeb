/** A share card is laid out at this size and then scaled, so its text always wraps the same way. */
export const CARD_SIZE = { width: 360, height: 640 };
