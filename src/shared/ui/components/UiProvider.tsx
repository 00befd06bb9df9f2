import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { ThemeContext } from '../hooks/useTheme';
import { DialogProvider } from '../overlays/DialogProvider';
import { MenuProvider } from '../overlays/MenuProvider';
import { OverlayHost, OverlayProvider } from '../overlays/Overlay';
import { ToastProvider } from '../overlays/ToastProvider';
import { DARK_THEME, LIGHT_THEME } from '../theme';

/** Mount it inside `GestureHandlerRootView`, `SafeAreaProvider` and the contexts that sheets read. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <View style={theme.variables} className="flex-1 overflow-hidden bg-background">
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ToastProvider>
          <OverlayProvider>
            <DialogProvider>
              <MenuProvider>
                <OverlayHost>{children}</OverlayHost>
              </MenuProvider>
            </DialogProvider>
          </OverlayProvider>
        </ToastProvider>
      </View>
    </ThemeContext>
  );
}
