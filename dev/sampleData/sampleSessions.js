export function createSessionActions() {
  return [];
}
