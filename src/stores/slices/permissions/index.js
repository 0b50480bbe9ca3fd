import {createSlice} from '@reduxjs/toolkit';
import {updateSettings} from '../settings';

const slice = createSlice({
  name: 'permissions',
  initialState: {microphone: 'requestable'},
  reducers: {
    setMicrophonePermission(state, {payload}) {
      state.microphone = payload;
    },
  },
});

const {setMicrophonePermission} = slice.actions;

/**
 * Android reports a refused permission and one never requested alike, so the stored
 * `hasRequestedMicrophone` tells them apart.
 * @returns {'granted' | 'undetermined' | 'denied'}
 */
export function selectMicrophoneStatus({permissions, settings}) {
  if (permissions.microphone === 'granted') {
    return 'granted';
  }
  return permissions.microphone === 'blocked' || settings.hasRequestedMicrophone
    ? 'denied'
    : 'undetermined';
}

export const selectCanRequestMicrophone = state =>
  state.permissions.microphone === 'requestable';

export const refreshMicrophonePermission =
  () =>
  async (dispatch, getState, {services}) => {
    dispatch(
      setMicrophonePermission(await services.permissions.checkMicrophone()),
    );
  };

/** Resolves with whether the permission is granted. */
export const requestMicrophonePermission =
  () =>
  async (dispatch, getState, {services}) => {
    const permission = await services.permissions.requestMicrophone();
    dispatch(setMicrophonePermission(permission));
    dispatch(updateSettings({hasRequestedMicrophone: true}));
    return permission === 'granted';
  };

export default slice;
