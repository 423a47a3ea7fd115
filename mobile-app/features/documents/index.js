export { AttachButtons } from './components/AttachButtons';
export { CancelSending } from './components/CancelSending';
export { DocumentList } from './components/DocumentList';
export { Refusals } from './components/Refusals';
export { SentDocuments } from './components/SentDocuments';
