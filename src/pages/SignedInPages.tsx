import type { ReactElement } from 'react';
import { AccountScreen, AlreadySignedInScreen } from '../features/access';
import {
  AllLogsScreen,
  CompaniesScreen,
  CompanyScreen,
  OrderScreen,
  OrdersScreen,
  UserScreen,
  UsersScreen,
} from '../features/admin';
import { CorrectionScreen } from '../features/bore-logs';
import { ArchiveOrderScreen, PdfScreen } from '../features/documents';
import { ProductionDetailScreen } from '../features/production';
import { HeldWorkScreen } from '../features/sync';
import { OwnLogsScreen, WorkOrderScreen, WorkOrdersScreen } from '../features/work-orders';
import { useSignedIn } from '../infrastructure/react/RosterContext';
import { signedInLinks } from './linking';
import { LogPage } from './LogPage';
import { Navigation, Stack } from './Navigation';
import { RoleTabs } from './RoleTabs';

export function SignedInPages(): ReactElement {
  const { me } = useSignedIn();
  return (
    <Navigation links={signedInLinks}>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="WorkOrders" component={WorkOrdersScreen} />
      <Stack.Screen name="Setup" component={AlreadySignedInScreen} />
      <Stack.Screen name="Invitation" component={AlreadySignedInScreen} />
      <Stack.Screen name="WorkOrder" component={WorkOrderScreen} />
      <Stack.Screen name="OwnLogs" component={OwnLogsScreen} />
      <Stack.Screen name="Log" component={LogPage} />
      <Stack.Screen name="Correction" component={CorrectionScreen} />
      <Stack.Screen name="Pdf" component={PdfScreen} />
      {me.role !== 'worker' && <Stack.Screen name="ArchiveOrder" component={ArchiveOrderScreen} />}
      {me.role !== 'billing' && <Stack.Screen name="ProductionDetail" component={ProductionDetailScreen} />}
      {me.role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="HeldWork" component={HeldWorkScreen} />
          <Stack.Screen name="AdminCompanies" component={CompaniesScreen} />
          <Stack.Screen name="AdminCompany" component={CompanyScreen} />
          <Stack.Screen name="AdminUsers" component={UsersScreen} />
          <Stack.Screen name="AdminUser" component={UserScreen} />
          <Stack.Screen name="AdminOrders" component={OrdersScreen} />
          <Stack.Screen name="AdminOrder" component={OrderScreen} />
          <Stack.Screen name="AdminLogs" component={AllLogsScreen} />
        </Stack.Group>
      )}
    </Navigation>
  );
}
