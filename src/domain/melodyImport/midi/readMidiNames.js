// Names that sequencers give to the first track when the song has no title.
const PLACEHOLDER_NAME =
  /^\s*(untitled|unnamed|tempo|conductor|control track|master|system|soft karaoke|words$|(track|seq(uence)?)[\s-]*\d*$)/i;

const listTexts = (events, type) =>
  events.filter(event => event.type === type).map(event => event.text);

/** @returns {{title: string, author: string}} From karaoke headers, else the sequence name. */
export function readSongNames(tracks) {
  const [karaokeTitle, author = ''] = listTexts(tracks.flat(), 'text')
    .filter(text => text.startsWith('@T'))
    .map(text => text.slice(2));

  // Otherwise the first track's name is that of an instrument or a voice.
  const names = listTexts(tracks[0], 'trackName');
  const isSequenceName =
    tracks.length === 1
      ? names.length === 1
      : !tracks[0].some(event => event.type === 'noteOn');
  const sequenceName =
    isSequenceName && !PLACEHOLDER_NAME.test(names[0]) ? names[0] : '';
  return {title: karaokeTitle ?? sequenceName ?? '', author};
}

/**
 * Returns a name for each of a track's `channels`. A track that was merged from several keeps their
 * names in channel order.
 */
export function readChannelNames(events, channels) {
  const names = listTexts(events, 'trackName');
  if (channels.length === 1) {
    return [names[0] || (listTexts(events, 'instrumentName')[0] ?? '')];
  }
  return names.length === channels.length
    ? names
    : channels.map(channel => `Channel ${channel + 1}`);
}
