export { LogEditorScreen } from './screens/LogEditorScreen';
export { CorrectionScreen } from './screens/CorrectionScreen';
export { DepthProfileChart } from './components/DepthProfileChart';
export { SignatureField } from './components/SignatureField';
export { SignatureView } from './components/SignatureView';
