import {synthesizeTone} from '../../../dev/signals/signalSources';
import {synthesizePluck} from '../../../dev/signals/synthesizePluck';
import {
  createSilence,
  getFinalState,
  getStatuses,
  recordStates,
} from '../../../dev/testing/tunerDriver';

// With this reference, 100 Hz is within 1 cent of the G string.
const BASS_AT_449 = {tuningId: 'bass', a4Hz: 449};

const synthesizeHum = (hz, durationMs = 1000) =>
  synthesizeTone({hz, amplitude: 0.02, harmonics: [1, 0.5, 0.4], durationMs});

test.each([49.9, 50, 60, 60.1, 100, 120, 150, 180])(
  'hum at %f Hz above the level gate gives no reading',
  hz => {
    const states = recordStates(
      [createSilence(200), synthesizeHum(hz)],
      BASS_AT_449,
    );

    expect(states.filter(({reading}) => reading !== null)).toEqual([]);
  },
);

test('hum is not in tune after a flat string has been muted', () => {
  const pluck = synthesizePluck({hz: 98.5, durationMs: 800});

  const states = recordStates([pluck, synthesizeHum(100, 2000)], BASS_AT_449);

  expect(getStatuses(states)).not.toContain('inTune');
});

test('a string plucked at a hum frequency is in tune', () => {
  const pluck = synthesizePluck({hz: 100, durationMs: 800});

  expect(getFinalState([pluck], BASS_AT_449).reading).toMatchObject({
    targetMidi: 43,
    status: 'inTune',
  });
});
