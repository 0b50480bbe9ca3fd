// A code point takes up to 4 bytes, and file systems allow 255 bytes per name.
const MAX_STEM_CODE_POINTS = 56;
// Reserved characters, URL delimiters, control characters, lone surrogates and direction overrides.
const UNSAFE_CHARACTER =
  /[/\\:*?"<>|#%\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;

/** Returns a file name that is valid on every system and keeps as much of `title` as possible. */
export function createFileName(title, extension) {
  // Each code point is tested alone: Babel's output for \p{Cs} misses some lone surrogates in a string.
  const text = Array.from(title, character =>
    UNSAFE_CHARACTER.test(character) ? ' ' : character,
  )
    .join('')
    .replace(/\s+/g, ' ');
  const stem = Array.from(text)
    .slice(0, MAX_STEM_CODE_POINTS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Pitchline'}.${extension}`;
}
