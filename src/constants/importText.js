export const DAMAGED_FILE_TEXT = 'This file is damaged or from a newer version';

export const SUPPORTED_FORMATS_TEXT =
  'You can import Pitchline layers, MIDI (.mid, .kar), MusicXML (.musicxml, .xml, .mxl) and UltraStar (.txt) files.';

export const FILE_TOO_LARGE_TEXT =
  'This file is larger than 10 MB, the most that Pitchline can import.';
