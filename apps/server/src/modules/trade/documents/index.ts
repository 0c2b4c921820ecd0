export { countDocumentsNeedingAttention, getDocument } from './read-documents.ts';
export { documentsModule } from './routes.ts';
