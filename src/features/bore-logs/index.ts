export { LogEditorScreen } from './screens/LogEditorScreen';
export { CorrectionScreen } from './screens/CorrectionScreen';
