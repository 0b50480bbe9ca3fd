const ROUTE_NAME = {
  Tabs: 'Tabs',

  Practice: 'Practice',
  Tools: 'Tools',
  Library: 'Library',
  Discover: 'Discover',
  Profile: 'Profile',

  SessionResult: 'SessionResult',
  History: 'History',

  Tuner: 'Tuner',
  Metronome: 'Metronome',
  SoundMeter: 'SoundMeter',
  MeterHistory: 'MeterHistory',

  LayerEditor: 'LayerEditor',
  MelodyImport: 'MelodyImport',

  SongList: 'SongList',
  TipList: 'TipList',
  Tip: 'Tip',

  Progress: 'Progress',
  Settings: 'Settings',
  Paywall: 'Paywall',
  Legal: 'Legal',
  VocalRange: 'VocalRange',
  LatencyCalibration: 'LatencyCalibration',
};

export default ROUTE_NAME;
