export function createLayerActions() {
  return [];
}
