export const SAVED_CARD_DAYS = 30;
const SAVED_CARD_MS = SAVED_CARD_DAYS * 86_400_000;

/** Whether a card saved on the phone may still be shown without the server. */
export const isSavedCardUsable = (cachedAtMs, nowMs) => nowMs - cachedAtMs < SAVED_CARD_MS;

export const isCardExpired = (cardValidUntil, today) => cardValidUntil < today;
