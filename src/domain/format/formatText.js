import {BYTES_PER_MB} from '../../constants/limits';

/** Returns "0:32", or "1:02:03" from an hour. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padDigits = value => String(value).padStart(2, '0');
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Rounds `value` and returns "+6", "0" or "−13", with a typographic minus sign. */
export function formatSigned(value) {
  const rounded = Math.round(value);
  if (rounded === 0) {
    return '0';
  }
  return `${rounded > 0 ? '+' : '−'}${Math.abs(rounded)}`;
}

/** Returns "2,000". */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 note" or "2,000 notes". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "0.4 MB", "96 MB" or "1.2 GB". */
export function formatSize(sizeBytes) {
  const megabytes = sizeBytes / BYTES_PER_MB;
  if (megabytes >= 999.5) {
    return `${(megabytes / 1000).toFixed(1)} GB`;
  }
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}
