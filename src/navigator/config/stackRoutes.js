import practiceRoutes from './practiceRoutes';
import tunerRoutes from './tunerRoutes';
import metronomeRoutes from './metronomeRoutes';
import meterRoutes from './meterRoutes';
import editorRoutes from './editorRoutes';
import importRoutes from './importRoutes';
import libraryRoutes from './libraryRoutes';
import premiumRoutes from './premiumRoutes';

/** The screens that open above the tabs, as props of Stack.Screen. */
export default [
  ...practiceRoutes,
  ...tunerRoutes,
  ...metronomeRoutes,
  ...meterRoutes,
  ...editorRoutes,
  ...importRoutes,
  ...libraryRoutes,
  ...premiumRoutes,
];
