import {useDispatch, useSelector} from 'react-redux';
import {selectLayerSummary} from '../stores/slices/layers';
import {loadLayer} from '../stores/slices/layers/thunks';
import {useAsyncValue} from './useAsyncValue';

/**
 * Loads a layer with its notes, and again whenever it is saved. `summary` is undefined if the layer
 * does not exist.
 * @param {string | null | undefined} layerId
 */
export function useLayer(layerId) {
  const dispatch = useDispatch();
  const summary = useSelector(state => selectLayerSummary(state, layerId));
  const {value: layer, ...status} = useAsyncValue(
    summary ? `${layerId}:${summary.revision}` : null,
    () => dispatch(loadLayer(layerId)),
  );
  return {summary, layer, ...status};
}
