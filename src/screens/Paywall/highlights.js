import {FREE_LAYER_LIMIT} from '../../constants/limits';
import LayersIllustration from './illustrations/LayersIllustration';
import MeterIllustration from './illustrations/MeterIllustration';
import ProgressIllustration from './illustrations/ProgressIllustration';
import SharingIllustration from './illustrations/SharingIllustration';
import WavIllustration from './illustrations/WavIllustration';

/**
 * @typedef {object} Highlight
 * @property {import('../../hooks/usePremiumGate').PremiumFeature} feature
 * @property {string} benefit Its line in the list of benefits.
 * @property {string} title
 * @property {string} detail
 * @property {React.ComponentType} Illustration SVG elements for a view box of 300 by 120.
 */

/** @type {Highlight[]} */
const HIGHLIGHTS = [
  {
    feature: 'layers',
    benefit: 'Unlimited layers',
    title: 'Room for every song',
    detail: `Keep more than ${FREE_LAYER_LIMIT} melodies`,
    Illustration: LayersIllustration,
  },
  {
    feature: 'sharing',
    benefit: 'Share and import layers',
    title: 'Pass a melody on',
    detail: 'Swap layers, or bring in MIDI and MusicXML',
    Illustration: SharingIllustration,
  },
  {
    feature: 'wavExport',
    benefit: 'Export recordings as WAV',
    title: 'Take your voice with you',
    detail: 'Send any take in full quality',
    Illustration: WavIllustration,
  },
  {
    feature: 'progress',
    benefit: 'Progress beyond 7 days',
    title: 'See how far you have come',
    detail: 'Every day of progress, from your first note',
    Illustration: ProgressIllustration,
  },
  {
    feature: 'meterHistory',
    benefit: 'Sound Meter history',
    title: 'Remember every room',
    detail: 'Look back at your readings, day by day',
    Illustration: MeterIllustration,
  },
];

/** Returns all highlights, rotated so that `feature`, if given, is the first. */
export function orderHighlights(feature) {
  const startIndex = Math.max(
    0,
    HIGHLIGHTS.findIndex(highlight => highlight.feature === feature),
  );
  return [...HIGHLIGHTS.slice(startIndex), ...HIGHLIGHTS.slice(0, startIndex)];
}
