import {reduceToMonophonic} from '../reduceToMonophonic';
import {attachLyrics} from './attachLyrics';
import {collectChannelNotes} from './collectChannelNotes';
import {collectLyricEvents, isKaraokeFile} from './collectLyricEvents';
import {createMidiClock} from './createMidiClock';
import {decodeEventTexts} from './decodeEventTexts';
import {parseMidiTracks} from './parseMidiTracks';
import {readChannelNames, readSongNames} from './readMidiNames';

const DRUM_CHANNEL = 9;
const CHORD_WINDOW_MS = 30;
// In this format each track has its own tempo.
const INDEPENDENT_TRACKS_FORMAT = 2;

/** Returns one melody track for each pitched channel of a MIDI track. */
function splitByChannel(events, clock) {
  const channels = collectChannelNotes(events, clock).filter(
    ([channel]) => channel !== DRUM_CHANNEL,
  );
  const names = readChannelNames(
    events,
    channels.map(([channel]) => channel),
  );
  return channels.map(([, notes], index) => ({
    name: names[index],
    notes: reduceToMonophonic(notes, CHORD_WINDOW_MS),
  }));
}

/** @returns {import('../melodyTypes').ImportTask<import('../melodyTypes').FileContent>} */
export function* readMidi(bytes) {
  const {header, tracks: eventTracks} = yield* parseMidiTracks(bytes);
  const allEvents = eventTracks.flat();
  decodeEventTexts(allEvents);
  const isKaraoke = isKaraokeFile(allEvents);
  const sharedClock = createMidiClock(header, allEvents);

  const sources = [];
  for (const events of eventTracks) {
    yield 1;
    const clock =
      header.format === INDEPENDENT_TRACKS_FORMAT
        ? createMidiClock(header, events)
        : sharedClock;
    sources.push({
      ownTracks: splitByChannel(events, clock),
      lyrics: collectLyricEvents(events, clock, isKaraoke),
    });
  }
  const tracks = sources.flatMap(source => source.ownTracks);

  // The longest lyrics are written last, so that a comment cannot replace them.
  const lyricSources = sources
    .filter(({lyrics}) => lyrics.length > 0)
    .sort((left, right) => left.lyrics.length - right.lyrics.length);
  for (const {lyrics, ownTracks} of lyricSources) {
    yield 1;
    attachLyrics(lyrics, [ownTracks, tracks]);
  }

  const noteEvents = allEvents.filter(event => event.type === 'noteOn');
  const firstTick = noteEvents.reduce(
    (minTick, {tick}) => Math.min(minTick, tick),
    Infinity,
  );
  return {
    ...readSongNames(eventTracks),
    tempoBpm: sharedClock.getBpm(firstTick),
    tracks,
    hasDrums: noteEvents.some(event => event.channel === DRUM_CHANNEL),
  };
}
