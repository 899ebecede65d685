export { getRecordPdfFileName } from './fileName';
export { buildRecordPdf } from './recordPdf';
export type { PdfResources, RecordPdfInput, RecordStatus } from './types';
