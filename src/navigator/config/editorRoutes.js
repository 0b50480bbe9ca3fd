import LayerEditorScreen from '../../screens/LayerEditor/LayerEditor.screen';
import ROUTE_NAME from './routeName';

export default [
  {
    name: ROUTE_NAME.LayerEditor,
    component: LayerEditorScreen,
    // A back swipe from anywhere on the screen would take the strokes that draw notes.
    options: {animation: 'slide_from_bottom', fullScreenGestureEnabled: false},
  },
];
