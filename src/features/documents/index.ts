export { ArchiveScreen } from './screens/ArchiveScreen';
export { PdfScreen } from './screens/PdfScreen';
