// A code point takes up to 4 bytes, and file systems allow 255 bytes per name.
const MAX_STEM_CODE_POINTS = 56;
// Reserved characters, URL delimiters, control characters, lone surrogates and direction overrides.
const UNSAFE_CHARACTERS =
  /[/\\:*?"<>|#%\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Returns a file name that is valid on every system and keeps as much of `title` as possible. */
export function createFileName(title, extension) {
  const text = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = Array.from(text)
    .slice(0, MAX_STEM_CODE_POINTS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Pitchline'}.${extension}`;
}
