export { createFileReader } from './fileReader.js';
