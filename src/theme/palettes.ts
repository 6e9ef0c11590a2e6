/** Colours that are the same in both themes. */
const fixedColors = {
  ink: '#1A1A2E',
  gold: '#FFD700',
  white: '#FFFFFF',
  black: '#000000',
  danger: '#D92D20',
  transparent: 'transparent',
};

export const lightPalette = {
  ...fixedColors,
  background: '#FAFAF7',
  card: '#FFFFFF',
  border: '#E7E7EC',
  controlBorder: '#CFCFDA',
  fill: '#F2F2F4',
  skeleton: '#E9E9EE',
  segmentTrack: 'rgba(26, 26, 46, 0.07)',
  segmentThumb: '#FFFFFF',
  text: '#1A1A2E',
  textSecondary: '#62627A',
  primary: '#1A1A2E',
  onPrimary: '#FFFFFF',
  disabled: '#E4E4EA',
  success: '#1B7A43',
  successSurface: '#E2F5E9',
  warning: '#945400',
  warningSurface: '#FFF0D6',
  error: '#C62828',
  errorSurface: '#FDE8E8',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...fixedColors,
  background: '#121218',
  card: '#1E1E28',
  border: '#30303E',
  controlBorder: '#4A4A5C',
  fill: '#292935',
  skeleton: '#30303E',
  segmentTrack: 'rgba(0, 0, 0, 0.35)',
  segmentThumb: '#3A3A4A',
  text: '#F4F4F8',
  textSecondary: '#A9A9BC',
  primary: '#FFD700',
  onPrimary: '#1A1A2E',
  disabled: '#292935',
  success: '#6FD89A',
  successSurface: '#15301F',
  warning: '#FFC266',
  warningSurface: '#3A2A10',
  error: '#FF9B94',
  errorSurface: '#3D1A1C',
};

type AvatarColors = [background: string, text: string];

export const avatarColors: [AvatarColors, ...AvatarColors[]] = [
  ['#FFE1D0', '#9A3A00'],
  ['#DCE7FF', '#1D44A8'],
  ['#E8DDFF', '#5B21B6'],
  ['#D7F2E1', '#14633A'],
  ['#FFDCE8', '#9D174D'],
  ['#D3F1F5', '#0B5C69'],
];
