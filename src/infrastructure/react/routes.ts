import { useNavigation, useRoute, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/* Params are strings only, since in a browser they live in the URL. The paths are in pages/linking.ts. */

export type TabRoutes = {
  Home: undefined;
  Review: undefined;
  Production: Record<string, string | undefined> | undefined;
  Archive: undefined;
  Sync: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Account: undefined;
  HeldWork: { user: string };

  WorkOrders: undefined;
  WorkOrder: { id: string };
  OwnLogs: { status: string };

  /** `id` "new" starts a log: on work order `order`, or from the header of log `after`. */
  Log: { id: string; order?: string; after?: string };
  Correction: { id: string };

  /** Without `document`: the log's current PDF, or its preview. */
  Pdf: { id: string; document?: string };
  ArchiveOrder: { id: string; from?: string; to?: string; status?: string };

  /** What makes up a number on Production. It takes that screen's params. */
  ProductionDetail: TabRoutes['Production'];

  AdminCompanies: undefined;
  AdminCompany: { id: string };
  AdminUsers: undefined;
  AdminUser: { id: string };
  AdminOrders: undefined;
  AdminOrder: { id: string };
  AdminLogs: { status?: string } | undefined;

  SignIn: undefined;
  Setup: { code?: string } | undefined;
  Invitation: { code?: string } | undefined;
};

type Routes = TabRoutes & StackRoutes;
export type Navigator = NativeStackNavigationProp<Routes>;

export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}

export function useParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
}

export function goHome(navigator: Navigator): void {
  navigator.popTo('Tabs', { screen: 'Home' });
}
