/**
 * @typedef {'preset' | 'lockedByAuthor' | 'lockedBySelf'} Restriction
 */

function getLockRestriction({locked, origin}) {
  if (!locked) {
    return null;
  }
  return origin === 'mine' ? 'lockedBySelf' : 'lockedByAuthor';
}

/**
 * Returns the reason why each action is forbidden on `layer`, or null where it is allowed.
 * The author can lift 'lockedBySelf' by clearing the flag; the others are permanent.
 * @param {{origin: string, locked: boolean}} layer
 * @returns {Record<'edit' | 'duplicate' | 'share' | 'delete', Restriction | null>}
 */
export function getLayerRestrictions(layer) {
  if (layer.origin === 'preset') {
    return {edit: 'preset', duplicate: null, share: 'preset', delete: 'preset'};
  }
  const lock = getLockRestriction(layer);
  return {edit: lock, duplicate: lock, share: null, delete: null};
}
