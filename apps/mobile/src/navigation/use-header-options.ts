import { useAppTheme } from '../theme';

export function useHeaderOptions() {
  const { colors } = useAppTheme();
  return {
    headerStyle: { backgroundColor: colors.header },
    headerTintColor: colors.onHeader,
    headerTitleStyle: { fontSize: 18, fontWeight: '700' },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
  } as const;
}
