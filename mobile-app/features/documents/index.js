export { AttachButtons } from './components/AttachButtons';
export { DocumentList } from './components/DocumentList';
export { Refusals } from './components/Refusals';
export { SentDocuments } from './components/SentDocuments';
