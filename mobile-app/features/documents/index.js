export { AttachButtons } from './components/AttachButtons';
export { DocumentList } from './components/DocumentList';
export { SentDocuments } from './components/SentDocuments';
