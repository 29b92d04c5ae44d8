export { HomeScreen } from './screens/HomeScreen';
export { WorkOrderScreen } from './screens/WorkOrderScreen';
export { OwnLogsScreen } from './screens/OwnLogsScreen';
export { WorkOrdersScreen } from './screens/WorkOrdersScreen';
