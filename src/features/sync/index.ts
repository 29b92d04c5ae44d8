export { SyncStatusScreen } from './screens/SyncStatusScreen';
export { HeldWorkScreen } from './screens/HeldWorkScreen';
