import {useState} from 'react';
import {useSelector} from 'react-redux';
import {searchLayers} from '../../domain/layers/searchLayers';
import {PRESET_SUMMARIES} from '../../domain/presets/presetLayers';
import {selectMyLayers} from '../../stores/slices/layers';

/**
 * Holds the Library's segment and search query. Both reset when a layer is added, so that it is
 * visible. `listKey` changes whenever the list must return to its top.
 */
export function useLibraryFilter() {
  const myLayers = useSelector(selectMyLayers);
  const [segment, setSegment] = useState('my');
  const [query, setQuery] = useState('');
  const [layerCount, setLayerCount] = useState(myLayers.length);
  const [additionCount, setAdditionCount] = useState(0);

  if (myLayers.length !== layerCount) {
    setLayerCount(myLayers.length);
    if (myLayers.length > layerCount) {
      setSegment('my');
      setQuery('');
      setAdditionCount(additionCount + 1);
    }
  }

  const segmentLayers = segment === 'my' ? myLayers : PRESET_SUMMARIES;
  return {
    segment,
    setSegment,
    query,
    setQuery,
    layers: searchLayers(segmentLayers, query),
    isSegmentEmpty: segmentLayers.length === 0,
    listKey: `${segment}:${additionCount}:${query}`,
  };
}
