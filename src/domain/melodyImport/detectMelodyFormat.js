import {strFromU8} from 'fflate';
import {decodeText} from './decodeText';
import {listArchiveEntries} from './musicXml/listArchiveEntries';

/** @typedef {'midi' | 'musicXml' | 'compressedMusicXml' | 'ultraStar'} MelodyFormat */

const SIGNATURE_BYTE_COUNT = 12;
const TEXT_HEAD_BYTE_COUNT = 8192;

// A Standard MIDI File, bare or in a RIFF wrapper.
const MIDI_SIGNATURE = /^(MThd|RIFF[^]{4}RMID)/;
const ZIP_SIGNATURE = 'PK\x03\x04';
const SCORE_ENTRY_NAME = /^META-INF\/container\.xml$|\.musicxml$/i;
const SCORE_ROOT_TAG = /<score-(partwise|timewise)[\s>]/;
const ULTRASTAR_BPM_HEADER = /^[ \t]*#[ \t]*BPM[ \t]*:/im;

function hasScoreEntry(archiveBytes) {
  return listArchiveEntries(archiveBytes).some(({name}) =>
    SCORE_ENTRY_NAME.test(name),
  );
}

function detectTextFormat(bytes) {
  const head = decodeText(bytes.subarray(0, TEXT_HEAD_BYTE_COUNT));
  if (SCORE_ROOT_TAG.test(head)) {
    return 'musicXml';
  }
  return ULTRASTAR_BPM_HEADER.test(head) ? 'ultraStar' : null;
}

/**
 * Recognises a melody file by its content, without parsing it.
 * @param {Uint8Array} bytes
 * @returns {MelodyFormat | null}
 */
export function detectMelodyFormat(bytes) {
  const signature = strFromU8(bytes.subarray(0, SIGNATURE_BYTE_COUNT), true);
  if (MIDI_SIGNATURE.test(signature)) {
    return 'midi';
  }
  try {
    if (signature.startsWith(ZIP_SIGNATURE)) {
      return hasScoreEntry(bytes) ? 'compressedMusicXml' : null;
    }
    return detectTextFormat(bytes);
  } catch {
    // The bytes are neither a readable archive nor text.
    return null;
  }
}
