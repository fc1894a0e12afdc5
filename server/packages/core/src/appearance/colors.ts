export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#FAFAF8',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F3F1',
  surfaceRaised: '#FFFFFF',
  border: '#E4E8E5',
  controlBorder: '#75817C',
  textPrimary: '#141C19',
  textSecondary: '#56625D',
  primary: '#2C6C54',
  onPrimary: '#FFFFFF',
  accent: '#2C6C54',
  accentBackground: '#E4F0EA',
  danger: '#C23B32',
  dangerBackground: '#FCEEEC',
  warning: '#A15C07',
  warningBackground: '#FBF1DF',
  info: '#2B62C4',
  infoBackground: '#E7EEFA',
  eventAccent: '#6D4BC7',
  eventBackground: '#ECE7F9',
  toastBackground: '#1F2A26',
  toastText: '#F3F6F4',
  toastAction: '#8FDDBD',
  backdrop: '#0A0F0D',
  transparent: 'transparent',
};

export type ThemeColors = typeof light;
export type ColorName = keyof ThemeColors;

const dark: ThemeColors = {
  background: '#121514',
  surface: '#1B201E',
  surfaceMuted: '#252B28',
  surfaceRaised: '#39413D',
  border: '#2C3330',
  controlBorder: '#7C8782',
  textPrimary: '#E7EBE9',
  textSecondary: '#A0ABA6',
  primary: '#327D61',
  onPrimary: '#FFFFFF',
  accent: '#6CC3A0',
  accentBackground: '#1C3329',
  danger: '#F2867D',
  dangerBackground: '#3A211F',
  warning: '#EDB35A',
  warningBackground: '#352A17',
  info: '#85AEF5',
  infoBackground: '#1C2940',
  eventAccent: '#B6A0F2',
  eventBackground: '#2A2440',
  toastBackground: '#323B37',
  toastText: '#F3F6F4',
  toastAction: '#8FDDBD',
  backdrop: '#000000',
  transparent: 'transparent',
};

export const Colors: Record<ColorScheme, ThemeColors> = { light, dark };
