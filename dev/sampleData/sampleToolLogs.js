export function createToolLogActions() {
  return [];
}
