export { LogPdfPreview } from './components/LogPdfPreview';
export { LogPdfs } from './components/LogPdfs';
export { ArchiveOrderScreen } from './screens/ArchiveOrderScreen';
export { ArchiveScreen } from './screens/ArchiveScreen';
export { PdfScreen } from './screens/PdfScreen';
