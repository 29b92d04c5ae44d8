import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ArchiveIcon,
  ChartColumnIcon,
  ClipboardCheckIcon,
  HouseIcon,
  RefreshCwIcon,
  useIsWide,
  usePalette,
  type Glyph,
} from '../components';
import type { Role } from '../domain/directory';
import { AdminHomeScreen } from '../features/admin';
import { ArchiveScreen } from '../features/documents';
import { ProductionScreen } from '../features/production';
import { ReviewQueueScreen } from '../features/review';
import { SyncStatusScreen } from '../features/sync';
import { HomeScreen } from '../features/work-orders';
import { useSignedIn } from '../infrastructure/react/RosterContext';
import type { TabRoutes } from '../infrastructure/react/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

interface Tab {
  name: keyof TabRoutes;
  screen: ComponentType;
  glyph: Glyph;
  roles: Role[];
}

const TABS: Tab[] = [
  { name: 'Home', screen: HomeScreen, glyph: HouseIcon, roles: ['worker', 'supervisor', 'billing'] },
  { name: 'Home', screen: AdminHomeScreen, glyph: HouseIcon, roles: ['admin'] },
  { name: 'Review', screen: ReviewQueueScreen, glyph: ClipboardCheckIcon, roles: ['supervisor'] },
  { name: 'Production', screen: ProductionScreen, glyph: ChartColumnIcon, roles: ['supervisor', 'admin'] },
  { name: 'Archive', screen: ArchiveScreen, glyph: ArchiveIcon, roles: ['supervisor', 'billing', 'admin'] },
  { name: 'Sync', screen: SyncStatusScreen, glyph: RefreshCwIcon, roles: ['worker', 'supervisor', 'billing', 'admin'] },
];

/** Tabs along the bottom of a phone, and down the side of a wide window. */
export function RoleTabs(): ReactElement {
  const { me } = useSignedIn();
  const palette = usePalette();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // The bar's height is fixed and five labels share its width, so large text would clip them.
        tabBarAllowFontScaling: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarLabelPosition: wide ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: palette.info,
        tabBarInactiveTintColor: palette.subtle,
        tabBarActiveBackgroundColor: wide ? palette['info-tint'] : undefined,
        tabBarStyle: wide ? { minWidth: 200, width: 200 } : { height: 60 + bottom },
        tabBarLabelStyle: {
          fontFamily: 'Inter-SemiBold',
          // Five tabs on a small phone leave "Production" no room for the tab's own padding.
          ...(wide
            ? { fontSize: 15, lineHeight: 24 }
            : { fontSize: 11, lineHeight: 16, marginHorizontal: -5, maxWidth: 96 }),
        },
      }}
    >
      {TABS.filter(tab => tab.roles.includes(me.role)).map(({ name, screen, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{ tabBarAccessibilityLabel: name, tabBarIcon: tabIcon(glyph) }}
        />
      ))}
    </Tabs.Navigator>
  );
}

function tabIcon(Drawing: Glyph): (props: { color: string }) => ReactElement {
  return ({ color }) => <Drawing color={color} size={22} />;
}
