export { LogEditorScreen } from './screens/LogEditorScreen';
export { CorrectionScreen } from './screens/CorrectionScreen';
export { DepthProfileChart } from './components/DepthProfileChart';
export { SignatureField } from './components/SignatureField';
export { SignatureView } from './components/SignatureView';
export { LogCard } from './components/LogCard';
export type { ListedLog, LogFilter } from './domain/listedLog';
export { useLogCount, useLogList, type LogList } from './hooks/useLogList';
export { LogListPage } from './components/LogListPage';
