import {combineReducers} from '@reduxjs/toolkit';
import {persistSlice} from './persistSlice';
import entitlement from './slices/entitlement';
import layers from './slices/layers';
import levelReadings from './slices/levelReadings';
import metronome from './slices/metronome';
import permissions from './slices/permissions';
import practiceLogs from './slices/practiceLogs';
import sessions from './slices/sessions';
import settings from './slices/settings';
import tuner from './slices/tuner';

export function createRootReducer(storage) {
  return combineReducers({
    layers: persistSlice(layers, storage),
    levelReadings: persistSlice(levelReadings, storage),
    metronome: persistSlice(metronome, storage),
    practiceLogs: persistSlice(practiceLogs, storage),
    sessions: persistSlice(sessions, storage),
    settings: persistSlice(settings, storage),
    tuner: persistSlice(tuner, storage),
    entitlement: entitlement.reducer,
    permissions: permissions.reducer,
  });
}
