export function createReadingActions() {
  return [];
}
