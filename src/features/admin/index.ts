export { AdminHomeScreen } from './screens/AdminHomeScreen';
export { CompaniesScreen } from './screens/CompaniesScreen';
