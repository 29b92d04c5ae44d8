export { HomeScreen } from './screens/HomeScreen';
export { WorkOrderScreen } from './screens/WorkOrderScreen';
