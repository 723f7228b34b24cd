import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { OpenInApp } from './components/feedback/OpenInApp';
import { Overlays } from './components/feedback/Overlays';
import { ICON_FONT } from './components/primitives/Icon';
import { FONT_FILES } from './components/theme/typography';
import { useColours, useScheme } from './components/theme/useTheme';
import { useUpkeep } from './hooks/useUpkeep';
import { Root } from './navigation/Root';
import { paintShell } from './platform/shell';

export function App(): ReactNode {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const { page, text } = useColours();
  const scheme = useScheme();
  useEffect(() => paintShell({ scheme, page, focusRing: text }), [scheme, page, text]);
  useUpkeep();

  // A browser swaps fonts in as they arrive; a phone would keep the fallback's measurements.
  if (!hasFonts && !fontError && Platform.OS !== 'web') return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <View style={{ flex: 1, backgroundColor: page }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary>
          <Root />
          <OpenInApp />
          <Overlays />
        </ErrorBoundary>
      </View>
    </SafeAreaProvider>
  );
}
