export { SyncStatusScreen } from './screens/SyncStatusScreen';
export { HeldWorkScreen } from './screens/HeldWorkScreen';
export { DeleteLockSheet } from './components/DeleteLockSheet';
export { HomeActions } from './components/HomeActions';
export { HomeNotices } from './components/HomeNotices';
export { usePendingCount, useSyncOnFocus } from './hooks/useQueue';
