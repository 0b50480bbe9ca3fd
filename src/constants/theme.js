const BRAND_COLORS = {
  gradient: ['#FF6F02', '#FF7E85'],
  glow: '#FD753F',
  button: '#FE8A3C',
  onAccent: '#1A0C02',
  coverNote: '#FFFFFF',
  backdrop: '#000000',
  transparent: 'transparent',
  coverGradients: [
    ['#FF6F02', '#FF7E85'],
    ['#1F8F88', '#8FDDBF'],
    ['#8A4BC8', '#FF8FB0'],
    ['#B9703A', '#F5BE85'],
    ['#3E63CF', '#7CC4EE'],
    ['#C2356B', '#FFA070'],
  ],
};

const DARK_COLORS = {
  background: '#101010',
  surface: '#1E1E1E',
  raised: '#2A2A2A',
  border: '#2F2C2A',
  track: '#45413E',
  text: '#FDF5E6',
  mutedText: '#A5A5A5',
  accent: '#FE954A',
  accentText: '#FFD5A9',
  accentSurface: '#3C2A1C',
  inTune: '#5EE0CF',
  offPitch: '#FF7E85',
  noteFill: '#6B4A2E',
  noteStroke: '#B8733F',
  sharpRow: '#171615',
};

const LIGHT_COLORS = {
  background: '#FFF9F2',
  surface: '#FFFFFF',
  raised: '#F5EADF',
  border: '#EADCCD',
  track: '#D9CABA',
  text: '#21170F',
  mutedText: '#6E6258',
  accent: '#B84A00',
  accentText: '#8A3C06',
  accentSurface: '#FFE6CF',
  inTune: '#00796F',
  offPitch: '#C62842',
  noteFill: '#F7CFA6',
  noteStroke: '#B8733F',
  sharpRow: '#FBF1E6',
};

export const FONTS = {
  display: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

export const TYPOGRAPHY = {
  title: {fontFamily: FONTS.display, fontSize: 30, lineHeight: 36},
  figure: {fontFamily: FONTS.display, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: FONTS.display, fontSize: 19, lineHeight: 24},
  button: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22},
  strong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  detail: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  axis: {fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14},
};

export const SIZES = {
  margin: 16,
  gap: 12,
  radius: 16,
  pillRadius: 999,
  buttonHeight: 56,
  touchTarget: 44,
};

const SHADOWS = {
  buttonGlow: 'inset 0 0 12px 2px rgba(255, 226, 196, 0.75)',
  halo: '0 0 28px 2px rgba(253, 117, 63, 0.35)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.3)',
};

export const THEMES = {
  dark: {
    isDark: true,
    colors: {...BRAND_COLORS, ...DARK_COLORS},
    glowOpacity: 0.28,
    shadows: SHADOWS,
  },
  light: {
    isDark: false,
    colors: {...BRAND_COLORS, ...LIGHT_COLORS},
    glowOpacity: 0.18,
    shadows: SHADOWS,
  },
};
