import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationBanner } from '../features/location/location-banner';
import { OfflineBanner } from '../features/queue/offline-banner';
import { layout, useAppTheme } from '../theme';

/** Adds the banners that every screen shows, and keeps a screen without a tab bar clear of the home indicator. */
export function ScreenFrame({ hasTabBar = false, children }: { hasTabBar?: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { colors } = useAppTheme();
  return (
    <View style={layout.fill}>
      <OfflineBanner />
      <LocationBanner />
      <View style={layout.fill}>{children}</View>
      {!hasTabBar && <View style={{ height: insets.bottom, backgroundColor: colors.surface }} />}
    </View>
  );
}
