const lightColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceMuted: '#E7E7EE',
  border: '#E1E1E9',
  text: '#16171B',
  textMuted: '#5C6470',
  primary: '#1E1E1E',
  onPrimary: '#FFFFFF',
  accentOnPrimary: '#86B2FF',
  accent: '#0A64E6',
  accentText: '#0A5CD6',
  accentMuted: '#E3EDFF',
  onAccent: '#FFFFFF',
  success: '#14713F',
  successMuted: '#DDF4E6',
  warning: '#8A5300',
  warningMuted: '#FFEFCC',
  error: '#B42330',
  errorMuted: '#FFE3E5',
  danger: '#CF2B39',
  codeBackground: '#FFFFFF',
  codeHeader: '#F7F7FA',
  codeText: '#1F2430',
  codeLineNumber: '#6B7280',
  codeKeyword: '#0550AE',
  codeFunction: '#7A3DC2',
  codeString: '#A31515',
  codeNumber: '#087049',
  codeComment: '#626A77',
  codeOperator: '#B4400C',
  surfaceRaised: '#FFFFFF',
  progress: '#1FA67A',
  scrim: '#00000073',
  shadow: '#00000024',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#121212',
  surface: '#1F2126',
  surfaceMuted: '#2C2F37',
  border: '#2F323A',
  text: '#F5F6F8',
  textMuted: '#A5ABB6',
  primary: '#FFFFFF',
  onPrimary: '#1E1E1E',
  accentOnPrimary: '#0A5CD6',
  accent: '#2B6BF3',
  accentText: '#86B2FF',
  accentMuted: '#1B2C50',
  onAccent: '#FFFFFF',
  success: '#62D697',
  successMuted: '#153526',
  warning: '#FFC55C',
  warningMuted: '#3D2E0E',
  error: '#FF8F98',
  errorMuted: '#451C21',
  danger: '#CF2B39',
  codeBackground: '#1A1B20',
  codeHeader: '#24272E',
  codeText: '#E4E7EE',
  codeLineNumber: '#8E95A3',
  codeKeyword: '#79B3FF',
  codeFunction: '#D0A8FF',
  codeString: '#F0A987',
  codeNumber: '#8FDDB0',
  codeComment: '#939BAA',
  codeOperator: '#FFB86B',
  surfaceRaised: '#454953',
  progress: '#2FBF8F',
  scrim: '#000000A6',
  shadow: '#00000066',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export type Gradient = readonly [string, string];

export const GRADIENTS = {
  brand: ['#0A6CF0', '#4B4FE0'],
  blue: ['#3D63F5', '#7C7FEA'],
  green: ['#1E8E5A', '#52B983'],
  purple: ['#8133DE', '#B571E6'],
  orange: ['#EE5F2E', '#F9925A'],
  teal: ['#0592A8', '#2FBCCB'],
  amber: ['#C98600', '#E9B028'],
} as const satisfies Record<string, Gradient>;

export const WINDOW_DOT_COLORS = ['#FF5F57', '#FEBC2E', '#28C840'];
export const LOGO_COLORS = { arrow: '#FFFFFF', underline: '#FFD45E' };
