import type { ReactElement } from 'react';
import { AccountScreen } from '../features/access';
import { CompaniesScreen } from '../features/admin';
import { CorrectionScreen } from '../features/bore-logs';
import { PdfScreen } from '../features/documents';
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
      <Stack.Screen name="WorkOrder" component={WorkOrderScreen} />
      <Stack.Screen name="OwnLogs" component={OwnLogsScreen} />
      <Stack.Screen name="Log" component={LogPage} />
      <Stack.Screen name="Correction" component={CorrectionScreen} />
      <Stack.Screen name="Pdf" component={PdfScreen} />
      {me.role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="HeldWork" component={HeldWorkScreen} />
          <Stack.Screen name="AdminCompanies" component={CompaniesScreen} />
        </Stack.Group>
      )}
    </Navigation>
  );
}
