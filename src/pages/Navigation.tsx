import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePalette } from '../components';
import { useAccess } from '../features/access';
import type { StackRoutes } from '../infrastructure/react/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

const font = (fontFamily: string): Theme['fonts']['regular'] => ({ fontFamily, fontWeight: 'normal' });
const fonts = {
  regular: font('Inter-Regular'),
  medium: font('Inter-SemiBold'),
  bold: font('Inter-Bold'),
  heavy: font('Inter-Bold'),
};
const documentTitle = { formatter: (): string => 'Bore Log Field' };

export function Navigation({
  links,
  children,
}: {
  links: LinkingOptions<StackRoutes>;
  children: ReactNode;
}): ReactElement {
  const { info: primary, background, card, foreground: text, border } = usePalette();
  const theme: Theme = {
    dark: useColorScheme() === 'dark',
    fonts,
    colors: { ...DefaultTheme.colors, primary, background, card, text, border },
  };
  const { access } = useAccess();
  const linking: typeof links = {
    ...links,
    getStateFromPath: (path, options) => {
      const state = getStateFromPath(path, options);
      const { name, params } = state?.routes[state.routes.length - 1] ?? {};
      const { code = '' }: StackRoutes['Invitation'] = params ?? {};
      return (name === 'Setup' || name === 'Invitation') && access.isSpent(code) ? undefined : state;
    },
  };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
