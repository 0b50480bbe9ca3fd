const SAMPLE_RATE_HZ = 44_100;

/** Encodes a sine at -12 dBFS as a 16-bit mono WAV file. */
function encodeToneWav(hz, durationS) {
  const sampleCount = durationS * SAMPLE_RATE_HZ;
  const pcm = Int16Array.from(
    {length: sampleCount},
    (_, index) => 8192 * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE_HZ),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + pcm.byteLength, 4);
  header.write('WAVEfmt ', 8);
  [16, 0x10001, SAMPLE_RATE_HZ, 2 * SAMPLE_RATE_HZ, 0x100002].forEach(
    (value, index) => header.writeUInt32LE(value, 16 + 4 * index),
  );
  header.write('data', 36);
  header.writeUInt32LE(pcm.byteLength, 40);
  return Buffer.concat([header, Buffer.from(pcm.buffer)]);
}

/** Decodes a file with Chromium's own decoder, and measures its frequency by zero crossings. */
function decodeInBrowser(page, bytes) {
  return page.evaluate(async base64 => {
    const {buffer} = Uint8Array.from(atob(base64), character =>
      character.charCodeAt(0),
    );
    const audio = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(
      buffer,
    );
    const samples = audio.getChannelData(0);
    const crossings = samples.filter(
      (sample, index) => sample >= 0 && samples[index - 1] < 0,
    );
    return {
      channelCount: audio.numberOfChannels,
      durationS: audio.duration,
      hz: crossings.length / audio.duration,
    };
  }, bytes.toString('base64'));
}

module.exports = {decodeInBrowser, encodeToneWav};
