export function clamp(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
