/** Returns `text` as one trimmed line, without control characters or repeated spaces. */
export const normalizeText = text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
