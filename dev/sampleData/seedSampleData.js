import {seedStore} from '../seedStore';
import {createLayerActions} from './sampleLayers';
import {createReadingActions} from './sampleReadings';
import {createToolLogActions} from './sampleToolLogs';
import {createSessionActions} from './sampleSessions';

/**
 * Stores sample data.
 * @param {'typical' | 'heavy'} profile
 */
export function seedSampleData(services, profile) {
  return seedStore(services, [
    ...createLayerActions(profile),
    ...createSessionActions(profile),
    ...createToolLogActions(profile),
    ...createReadingActions(profile),
  ]);
}
