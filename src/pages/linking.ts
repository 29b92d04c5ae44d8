import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../infrastructure/react/routes';

const prefixes = ['borelogfield://'];

export const signedInLinks: LinkingOptions<StackRoutes> = {
  prefixes,
  config: {
    path: 'app',
    // Whatever URL is opened, Back leads home.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Review: 'review', Production: 'production', Archive: 'archive', Sync: 'sync' } },
      Account: 'account',
      HeldWork: 'held/:user',

      WorkOrders: 'work-orders',
      WorkOrder: 'work-orders/:id',
      OwnLogs: 'my-logs/:status',

      Log: 'logs/:id',
      Correction: 'logs/:id/correct',

      Pdf: 'logs/:id/pdf',
      ArchiveOrder: 'archive/:id',

      ProductionDetail: 'production/detail',

      AdminCompanies: 'admin/companies',
      AdminCompany: 'admin/companies/:id',
      AdminUsers: 'admin/users',
      AdminUser: 'admin/users/:id',
      AdminOrders: 'admin/work-orders',
      AdminOrder: 'admin/work-orders/:id',
      AdminLogs: 'admin/logs',

      Setup: 'setup',
      Invitation: 'invite',
    },
  },
};

export const signedOutLinks: LinkingOptions<StackRoutes> = {
  prefixes,
  config: { path: 'app', screens: { SignIn: 'sign-in', Setup: 'setup', Invitation: 'invite' } },
};
