// Prints the backend's OpenAPI document.
import { startTestApp } from '../backend/src/testing/index.js';

const backend = await startTestApp();
console.log(JSON.stringify((await backend.visitor.get('/openapi.json')).body));
await backend.close();
