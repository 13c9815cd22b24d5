import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/components/ui';
import { queryClient } from '@/services/queries/client';
import { usePalette } from '@/theme/usePalette';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { page, well } = usePalette();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: well }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: page } }}>
            <View role="main" className="w-full max-w-xl flex-1 self-center">
              {children}
              <ToastHost />
            </View>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
