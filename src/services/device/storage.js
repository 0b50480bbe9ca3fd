import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** @type {import('../serviceTypes').KeyValueStorage} */
export const storage = createAsyncStorage('pitchline');
