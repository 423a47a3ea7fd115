import { answerPoolCalls } from '../../shared/childProcessPool.js';
import { checkPdf } from './pdf.js';

await answerPoolCalls(checkPdf);
