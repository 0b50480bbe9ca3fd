import {useState} from 'react';
import {getLayerRestrictions} from '../../domain/layers/layerRestrictions';

/**
 * The title, author and lock being edited, and the reason why the layer is read-only, if it is.
 * Clearing the lock lifts the restriction at once; setting it applies from the next opening.
 */
export function useLayerDetails(original, isRecovered) {
  const {title, author, locked} = original;
  const [details, setDetails] = useState({title, author, locked});
  const [restriction, setRestriction] = useState(
    // A recovered layer was editable, and its lock is one of the unsaved changes.
    isRecovered ? null : getLayerRestrictions(original).edit,
  );

  function updateDetails(changes) {
    setDetails(current => ({...current, ...changes}));
    if (restriction === 'lockedBySelf' && changes.locked === false) {
      setRestriction(null);
    }
  }

  return {details, restriction, updateDetails};
}
