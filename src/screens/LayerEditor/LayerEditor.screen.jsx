import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import {createUnsavedLayer} from '../../domain/editor/editedLayer';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {loadLayer} from '../../stores/slices/layers/thunks';
import Editor from './Editor';

function UnsavedLayerEditor({draft}) {
  const authorName = useSelector(state => state.settings.authorName);
  const [layer] = useState(() => createUnsavedLayer(authorName, draft));
  return <Editor original={layer} />;
}

function StoredLayerEditor({layerId}) {
  const dispatch = useDispatch();
  // useLayer reloads on each save attempt, which would discard the edits when one fails.
  const {
    value: layer,
    error,
    reload,
  } = useAsyncValue(layerId, () => dispatch(loadLayer(layerId)));

  if (layer) {
    return <Editor original={layer} />;
  }
  return (
    <Screen header={<StackHeader isModal />}>
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn’t open this layer"
          message="Its notes could not be read. Nothing has been changed.">
          <Button label="Try again" onPress={reload} />
        </EmptyState>
      ) : (
        <LoadingState message="Opening the layer…" />
      )}
    </Screen>
  );
}

/**
 * Params: `{layerId}` for a stored layer, `{draft: {title, tempoBpm, notes}}` for an unsaved one,
 * `{recoveredLayer}` for the editor's backup, or none for a blank layer.
 */
export default function LayerEditorScreen({route}) {
  const {layerId, draft, recoveredLayer} = route.params ?? {};
  if (recoveredLayer) {
    return <Editor original={recoveredLayer} isRecovered />;
  }
  return layerId ? (
    <StoredLayerEditor layerId={layerId} />
  ) : (
    <UnsavedLayerEditor draft={draft} />
  );
}
