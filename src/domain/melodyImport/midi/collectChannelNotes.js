const KEYS_PER_CHANNEL = 256;

/**
 * Pairs each note-off with the oldest open note-on of its key. A note without a note-off lasts until
 * the end of the track.
 * @param {object[]} events The events of one track.
 * @returns {[number, import('../melodyTypes').SourceNote[]][]} Channel indices with their notes, in
 *   channel order.
 */
export function collectChannelNotes(events, clock) {
  const trackEndMs = clock.convertToMs(events.at(-1)?.tick ?? 0);
  const notesByChannel = new Map();
  const queuesByKey = new Map();

  for (const {type, channel, noteNumber, tick} of events) {
    const key = channel * KEYS_PER_CHANNEL + noteNumber;
    if (type === 'noteOn') {
      const startMs = clock.convertToMs(tick);
      const note = {startMs, endMs: trackEndMs, midi: noteNumber};
      if (!notesByChannel.has(channel)) {
        notesByChannel.set(channel, []);
      }
      if (!queuesByKey.has(key)) {
        queuesByKey.set(key, {notes: [], closedCount: 0});
      }
      notesByChannel.get(channel).push(note);
      queuesByKey.get(key).notes.push(note);
    } else if (type === 'noteOff') {
      const queue = queuesByKey.get(key);
      if (queue && queue.closedCount < queue.notes.length) {
        queue.notes[queue.closedCount++].endMs = clock.convertToMs(tick);
      }
    }
  }
  return [...notesByChannel].sort(([left], [right]) => left - right);
}
