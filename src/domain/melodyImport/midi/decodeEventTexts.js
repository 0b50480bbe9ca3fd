import {strToU8} from 'fflate';
import {decodeText} from '../decodeText';
import {callParser} from '../importErrors';

const TEXT_EVENT_TYPES = ['lyrics', 'text', 'trackName', 'instrumentName'];
const SEPARATOR = '\t';

/**
 * Replaces the `text` of each event, in which midi-file stores one byte per character, with the
 * decoded text. All are decoded at once, because a syllable is too short to show its encoding.
 */
export function decodeEventTexts(events) {
  const textEvents = events.filter(({type}) => TEXT_EVENT_TYPES.includes(type));
  const byteString = textEvents
    .map(({text}) => text.replace(/\0/g, '').replace(/\t/g, ' '))
    .join(SEPARATOR);
  const texts = callParser(() => decodeText(strToU8(byteString, true))).split(
    SEPARATOR,
  );
  textEvents.forEach((event, index) => {
    event.text = texts[index] ?? '';
  });
}
