import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import App from '../../src/App';
import {createPreview} from './createPreview';
import Workbench from './Workbench';

const MIN_WORKBENCH_WIDTH = 800;

// The bottom sheet library calls this method, which react-native-web has only under its former name.
TextInput.State.currentlyFocusedInput = () =>
  TextInput.State.currentlyFocusedField();

const root = createRoot(document.getElementById('root'));

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  // The app runs in a phone-sized frame of this same page, so that its window size is a phone's.
  root.render(<Workbench />);
} else {
  const preview = await createPreview(new URLSearchParams(location.search));
  // The dev panel and the end-to-end tests control the preview through this object.
  window.preview = preview;
  window.dispatchEvent(new Event('previewready'));
  root.render(<App services={preview.services} />);
}
