export { AdminHomeScreen } from './screens/AdminHomeScreen';
export { AllLogsScreen } from './screens/AllLogsScreen';
export { CompaniesScreen } from './screens/CompaniesScreen';
export { CompanyScreen } from './screens/CompanyScreen';
export { OrderScreen } from './screens/OrderScreen';
export { OrdersScreen } from './screens/OrdersScreen';
export { UserScreen } from './screens/UserScreen';
export { UsersScreen } from './screens/UsersScreen';
