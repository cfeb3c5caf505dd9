import {Dimensions} from 'react-native';

const REFERENCE_WIDTH = 375;
const MIN_SCALE = 0.9;
const MAX_SCALE = 1.15;

const {width, height} = Dimensions.get('window');
const layoutScale = Math.min(
  MAX_SCALE,
  Math.max(MIN_SCALE, Math.min(width, height) / REFERENCE_WIDTH),
);
// Type scales at half strength, so that a larger phone shows more words per line.
const typeScale = (1 + layoutScale) / 2;

/** Scales `size` from the 375 pt reference width to this device's short side. */
export function scaleSize(size) {
  return Math.round(size * layoutScale);
}

/** Appends `opacity` (0–1) to a `#RRGGBB` color. */
export function withOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export const colors = {
  background: '#010914',
  barBackground: '#010E1E',
  surface: '#0A1424',
  surfaceElevated: '#111D2E',
  surfaceSelected: '#001F3F',
  control: '#1A2D45',
  border: '#1A2D45',
  borderStrong: '#566F8F',
  scrim: '#010914E0',
  backdrop: '#000000B3',

  textPrimary: '#FFFFFF',
  textSecondary: '#C5D0DC',
  textMuted: '#8DA0B8',

  accent: '#2F8CFF',
  accentText: '#7FB6FF',
  accentFill: '#1769E0',
  accentDeep: '#12407F',
  accentDark: '#0B2447',
  accentPale: '#DCEBFF',

  home: '#2F8CFF',
  away: '#F5A623',
  success: '#4FE0B5',
  warning: '#F7E463',
  danger: '#FF6B6B',
  live: '#D0021B',

  serve: '#F7E463',
  pass: '#A9DCFF',
  set: '#8F7BFF',
  attack: '#FF7A45',
  block: '#D2629B',
  dig: '#4FE0B5',
};

/** The fill of each side's crest and score, with the text color for it. */
export const sideColors = {
  home: {fill: colors.accentFill, text: colors.textPrimary},
  away: {fill: colors.away, text: colors.background},
};

export const actionStyles = {
  serve: {color: colors.serve, icon: 'volleyball', label: 'Serve'},
  pass: {color: colors.pass, icon: 'redo', label: 'Pass'},
  set: {color: colors.set, icon: 'arrow-up-bold', label: 'Set'},
  attack: {color: colors.attack, icon: 'lightning-bolt', label: 'Attack'},
  block: {color: colors.block, icon: 'hand-back-right', label: 'Block'},
  dig: {color: colors.dig, icon: 'shield', label: 'Dig'},
};

/** Fills from fewest to most, each with a text color that reaches a contrast of 5.1. */
export const heatScale = [
  {fill: colors.accentDark, text: colors.textPrimary},
  {fill: colors.accentDeep, text: colors.textPrimary},
  {fill: colors.accentFill, text: colors.textPrimary},
  {fill: colors.accentText, text: colors.background},
  {fill: colors.accentPale, text: colors.background},
];

export const gradients = {
  header: ['#062B57', '#011A35', colors.background],
  feature: ['#062B57', '#011A35', colors.barBackground],
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16};

export const radii = {badge: 6, thumbnail: 10, control: 12, card: 16, sheet: 24, pill: 999};

export const sizes = {target: 44, control: 52, chip: 36};

/** Animation durations in milliseconds. */
export const durations = {press: 100, change: 200, progress: 250, sheet: 300, pulse: 800};

export const fonts = {
  medium: 'Barlow_500Medium',
  mediumItalic: 'Barlow_500Medium_Italic',
  semiBold: 'Barlow_600SemiBold',
  condensedSemiBold: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
  wordmark: 'BarlowCondensed_800ExtraBold_Italic',
};

function createTextStyle(fontFamily, fontSize, lineHeight, overrides) {
  return {
    fontFamily,
    fontSize: Math.round(fontSize * typeScale),
    lineHeight: Math.round(lineHeight * typeScale),
    ...overrides,
  };
}

const TABULAR = {fontVariant: ['tabular-nums']};
const UPPERCASE = {textTransform: 'uppercase', letterSpacing: 1};

export const typography = {
  scorer: createTextStyle(fonts.condensedBold, 144, 144, TABULAR),
  score: createTextStyle(fonts.condensedBold, 64, 64, TABULAR),
  display: createTextStyle(fonts.condensedBold, 40, 42),
  stat: createTextStyle(fonts.condensedBold, 28, 30),
  title: createTextStyle(fonts.condensedBold, 22, 26),
  longName: createTextStyle(fonts.condensedBold, 16, 18),
  number: createTextStyle(fonts.condensedSemiBold, 20, 22, TABULAR),
  tab: createTextStyle(fonts.condensedSemiBold, 16, 20, UPPERCASE),
  label: createTextStyle(fonts.condensedSemiBold, 13, 16, UPPERCASE),
  heading: createTextStyle(fonts.semiBold, 17, 22),
  body: createTextStyle(fonts.medium, 15, 20),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 20),
  caption: createTextStyle(fonts.medium, 13, 18),
  tabBarLabel: createTextStyle(fonts.semiBold, 11, 14),
};
