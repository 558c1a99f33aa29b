import {Platform} from 'react-native';

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  bar: '#FFFFFF',
  fill: '#F3F4F6',
  raised: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  muted: '#5B6472',
  accent: '#FF8800',
  onAccent: '#1D1200',
  accentText: '#B45309',
  accentTint: '#FFF3E3',
  note: '#FFF9D6',
  success: '#1A7F37',
  danger: '#CF222E',
  merged: '#8250DF',
  addedLine: '#E6FFEC',
  removedLine: '#FFEBE9',
  swatchOutline: 'rgba(17, 24, 39, 0.1)',
  pressed: 'rgba(17, 24, 39, 0.06)',
  onSolid: '#FFFFFF',
};

export const DARK_COLORS = {
  background: '#1D2530',
  bar: '#212936',
  fill: '#273140',
  raised: '#3B475A',
  border: '#374151',
  text: '#E5E7EB',
  muted: '#9CA3AF',
  accent: '#FF8800',
  onAccent: '#1D1200',
  accentText: '#FFA940',
  accentTint: '#3A2F22',
  note: '#2F3226',
  success: '#4AC26B',
  danger: '#FF8182',
  merged: '#C297FF',
  addedLine: '#1F3A2E',
  removedLine: '#402A31',
  // Some languages' colours are as dark as the background.
  swatchOutline: 'rgba(229, 231, 235, 0.3)',
  pressed: 'rgba(229, 231, 235, 0.08)',
  onSolid: '#FFFFFF',
};

/** Backgrounds for `onSolid` text, the same in both themes. */
export const SOLID_COLORS = {
  green: '#1A7F37',
  red: '#CF222E',
  purple: '#8250DF',
  gray: '#5B6472',
  blue: '#2563EB',
  teal: '#047857',
  pink: '#BE185D',
  brown: '#B45309',
};

export const GUTTER = 20;
export const TARGET_SIZE = 44;
export const RADIUS = {small: 6, control: 12, card: 16};

export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

export const TYPOGRAPHY = {
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  section: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  rowTitle: {fontSize: 16, lineHeight: 22},
  body: {fontSize: 15, lineHeight: 21},
  summary: {fontSize: 14, lineHeight: 20},
  meta: {fontSize: 13, lineHeight: 18},
  caption: {fontSize: 11, lineHeight: 14},
  code: {fontSize: 12, lineHeight: 18, fontFamily: MONOSPACE_FONT},
};
