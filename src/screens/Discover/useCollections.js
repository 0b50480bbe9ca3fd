import {useSelector} from 'react-redux';
import {SONG_COLLECTIONS} from '../../domain/discover/songCollections';
import {canFitRange} from '../../domain/practice/fitTransposition';
import {selectWarmUpSummaries} from '../../stores/slices/layers';

/**
 * Returns the song collections followed by the warm-ups. Without a vocal range no layer fits.
 * @returns {{
 *   collections: import('../../domain/discover/songCollections').Collection[],
 *   hasVocalRange: boolean,
 *   fitsVocalRange: (layer: object) => boolean,
 * }}
 */
export function useCollections() {
  const warmUps = useSelector(selectWarmUpSummaries);
  const vocalRange = useSelector(state => state.settings.vocalRange);
  const hasVocalRange = vocalRange !== null;
  const warmUpCollection = {
    id: 'warm-ups',
    title: 'Warm-ups',
    description:
      'Short patterns that climb step by step. Stop whenever a note feels tight.',
    layers: warmUps,
  };

  return {
    collections: [...SONG_COLLECTIONS, warmUpCollection],
    hasVocalRange,
    fitsVocalRange: layer => hasVocalRange && canFitRange(layer, vocalRange),
  };
}
