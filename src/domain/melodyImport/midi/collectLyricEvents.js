import {delimitWords} from '../delimitWords';

const KARAOKE_HEADER = /^@[KT]/;
const KARAOKE_LINE_START = /^[/\\]/;
// Karaoke headers, and chord symbols that arranger keyboards store as lyrics.
const NON_LYRIC_TEXT = /^[@%]/;

/** Text events are comments, unless the file is marked as karaoke. */
export function isKaraokeFile(events) {
  const texts = events
    .filter(({type}) => type === 'text')
    .map(({text}) => text);
  return (
    texts.some(text => KARAOKE_HEADER.test(text)) ||
    texts.filter(text => KARAOKE_LINE_START.test(text)).length > 1
  );
}

/** @returns {{timeMs: number, text: string}[]} The lyrics of one track, with spaces between words. */
export function collectLyricEvents(events, clock, isKaraoke) {
  const listEvents = type =>
    events.filter(
      event => event.type === type && !NON_LYRIC_TEXT.test(event.text),
    );
  const lyricEvents = listEvents('lyrics');
  const textEvents = isKaraoke ? listEvents('text') : [];
  // Some files carry the words in both forms.
  const source =
    textEvents.length > lyricEvents.length ? textEvents : lyricEvents;
  return delimitWords(
    source.map(({tick, text}) => ({timeMs: clock.convertToMs(tick), text})),
  );
}
