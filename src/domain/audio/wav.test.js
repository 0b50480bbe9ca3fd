import {decodePcm, encodePcm, encodeWavHeader} from './wav';

test('the header describes 16-bit mono PCM at 44.1 kHz', () => {
  const header = Buffer.from(encodeWavHeader(1000));

  expect({
    tags: [header.toString('ascii', 0, 4), header.toString('ascii', 8, 16)],
    riffBytes: header.readUInt32LE(4),
    channelCount: header.readUInt16LE(22),
    sampleRate: header.readUInt32LE(24),
    bitsPerSample: header.readUInt16LE(34),
    dataBytes: header.readUInt32LE(40),
  }).toEqual({
    tags: ['RIFF', 'WAVEfmt '],
    riffBytes: 2036,
    channelCount: 1,
    sampleRate: 44_100,
    bitsPerSample: 16,
    dataBytes: 2000,
  });
});

test('clamps samples beyond full scale', () => {
  expect([...decodePcm(encodePcm(Float32Array.of(1.5, -1.5)))]).toEqual([
    1, -1,
  ]);
});
