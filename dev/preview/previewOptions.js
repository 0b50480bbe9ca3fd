import {BILLING_MODES} from '../fakeBilling';
import {SINGER_PROFILES} from '../signals/simulatedSinger';

/**
 * The preview's options. Each is a URL parameter and a field of the dev panel. The first of
 * `values` is the default; an option without `values` is a number.
 */
export const PREVIEW_OPTIONS = {
  input: {
    label: 'Input',
    values: ['microphone', 'singer', 'tone', 'file', 'silence', 'failing'],
  },
  singer: {label: 'Singer', values: Object.keys(SINGER_PROFILES)},
  toneHz: {label: 'Tone (Hz)', defaultValue: 440},
  toneDb: {label: 'Tone (dBFS)', defaultValue: -20},
  permission: {
    label: 'Permission',
    values: ['granted', 'undetermined', 'denied'],
  },
  output: {label: 'Output', values: ['speaker', 'wired', 'bluetooth']},
  disk: {label: 'Disk', values: ['normal', 'full']},
  // 'unchanged' keeps the subscription of the previous page load.
  subscription: {
    label: 'Subscription',
    values: ['unchanged', 'none', 'trial', 'active', 'expired', 'refunded'],
  },
  billing: {label: 'Billing', values: BILLING_MODES},
  links: {label: 'Mail and store apps', values: ['installed', 'missing']},
};

/** @param {URLSearchParams} parameters */
export function parseOptions(parameters) {
  return Object.fromEntries(
    Object.entries(PREVIEW_OPTIONS).map(([name, {values, defaultValue}]) => {
      const text = parameters.get(name);
      return [
        name,
        values ? (text ?? values[0]) : Number(text ?? defaultValue),
      ];
    }),
  );
}
