/**
 * @typedef {object} Tuning
 * @property {string} id
 * @property {string} instrument Such as "Guitar".
 * @property {string} name Such as "Drop D".
 * @property {string} icon A Material Design icon name.
 * @property {number[]} stringMidis From the highest string number to string 1. Empty if chromatic.
 * @property {boolean} [usesFlats] Players spell its strings with flats.
 */

const GUITAR = {instrument: 'Guitar', icon: 'guitar-acoustic'};
const BASS = {instrument: 'Bass', icon: 'guitar-electric'};
const UKULELE = {instrument: 'Ukulele', icon: 'guitar-acoustic'};
const BOWED = {name: 'Standard', icon: 'violin'};

const CHROMATIC = {
  id: 'chromatic',
  instrument: 'Chromatic',
  name: 'Any note',
  icon: 'music-note',
  stringMidis: [],
};

/** @type {Tuning[]} */
export const TUNINGS = [
  CHROMATIC,
  {
    ...GUITAR,
    id: 'guitar',
    name: 'Standard',
    stringMidis: [40, 45, 50, 55, 59, 64],
  },
  {
    ...GUITAR,
    id: 'guitarDropD',
    name: 'Drop D',
    stringMidis: [38, 45, 50, 55, 59, 64],
  },
  {
    ...GUITAR,
    id: 'guitarHalfStepDown',
    name: 'Half step down',
    stringMidis: [39, 44, 49, 54, 58, 63],
    usesFlats: true,
  },
  {
    ...GUITAR,
    id: 'guitarDadgad',
    name: 'DADGAD',
    stringMidis: [38, 45, 50, 55, 57, 62],
  },
  {
    ...GUITAR,
    id: 'guitarOpenG',
    name: 'Open G',
    stringMidis: [38, 43, 50, 55, 59, 62],
  },
  {...BASS, id: 'bass', name: '4-string', stringMidis: [28, 33, 38, 43]},
  {
    ...BASS,
    id: 'bassFiveString',
    name: '5-string',
    stringMidis: [23, 28, 33, 38, 43],
  },
  {...UKULELE, id: 'ukulele', name: 'Standard', stringMidis: [67, 60, 64, 69]},
  {...UKULELE, id: 'ukuleleLowG', name: 'Low G', stringMidis: [55, 60, 64, 69]},
  {...BOWED, id: 'violin', instrument: 'Violin', stringMidis: [55, 62, 69, 76]},
  {...BOWED, id: 'viola', instrument: 'Viola', stringMidis: [48, 55, 62, 69]},
  {...BOWED, id: 'cello', instrument: 'Cello', stringMidis: [36, 43, 50, 57]},
];

/** @returns {Tuning} The chromatic tuning if `tuningId` is unknown. */
export function getTuning(tuningId) {
  return TUNINGS.find(({id}) => id === tuningId) ?? CHROMATIC;
}
