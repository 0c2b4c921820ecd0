import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const CORNER_RADIUS = 8;
export const MIN_TOUCH_SIZE = 48;
/** The font scale limit of text that is already large, or that takes space from the scrolling content. */
export const MAX_HEADING_FONT_SCALE = 1.5;

/** The same in both colour schemes, because a signature is printed on a white page. */
export const signatureColors = { background: '#FFFFFF', stroke: '#151D1C' };

const lightPalette = {
  header: '#0B4F4A',
  onHeader: '#FFFFFF',
  onHeaderVariant: '#B9DDD8',
  primary: '#0B635C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DAEEEB',
  onPrimaryContainer: '#063B37',
  background: '#F3F5F5',
  surface: '#FFFFFF',
  surfaceVariant: '#E8ECEC',
  onSurface: '#151D1C',
  onSurfaceVariant: '#526160',
  outline: '#7F8D8B',
  outlineVariant: '#DAE0DF',
  success: '#1A6B31',
  successContainer: '#DFF3E3',
  warning: '#7D4E00',
  warningContainer: '#FDEECB',
  error: '#B3261E',
  errorContainer: '#FBE5E3',
};

const darkPalette: typeof lightPalette = {
  header: '#0D302D',
  onHeader: '#F2F7F6',
  onHeaderVariant: '#A3C9C4',
  primary: '#6ED3C7',
  onPrimary: '#00322E',
  primaryContainer: '#15423E',
  onPrimaryContainer: '#C5F0EA',
  background: '#0E1312',
  surface: '#181F1E',
  surfaceVariant: '#27302F',
  onSurface: '#E6ECEB',
  onSurfaceVariant: '#A4B1AF',
  outline: '#6C7A78',
  outlineVariant: '#2D3736',
  success: '#84D99A',
  successContainer: '#16351F',
  warning: '#F3C264',
  warningContainer: '#3C2D0B',
  error: '#FFB0A8',
  errorContainer: '#481B17',
};

const fonts = configureFonts({
  config: {
    displaySmall: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
    headlineSmall: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
    titleLarge: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
    titleMedium: { fontWeight: '600', letterSpacing: 0 },
    titleSmall: { fontWeight: '600', letterSpacing: 0 },
    bodyLarge: { lineHeight: 22, letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    labelLarge: { fontSize: 15, fontWeight: '600', letterSpacing: 0 },
    labelMedium: { fontWeight: '600', letterSpacing: 0 },
  },
});

function createTheme(baseTheme: MD3Theme, palette: typeof lightPalette) {
  const { surface } = palette;
  return {
    ...baseTheme,
    fonts,
    roundness: 2,
    colors: {
      ...baseTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      inverseSurface: palette.onSurface,
      inverseOnSurface: surface,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export type AppTheme = ReturnType<typeof createTheme>;
export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export function useToneColors(tone: Tone): { color: string; backgroundColor: string } {
  const { colors } = useAppTheme();
  return {
    neutral: { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceVariant },
    info: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
    success: { color: colors.success, backgroundColor: colors.successContainer },
    warning: { color: colors.warning, backgroundColor: colors.warningContainer },
    error: { color: colors.error, backgroundColor: colors.errorContainer },
  }[tone];
}

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  /** A chip's touch area already separates the rows. */
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  paddedStack: { padding: spacing.lg, gap: spacing.lg },
  /** Cancels the side padding of `paddedStack`, for rows that run from edge to edge. */
  fullWidth: { marginHorizontal: -spacing.lg },
  pressed: { opacity: 0.7 },
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
