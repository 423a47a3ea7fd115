import { answerCalls } from '../../shared/childProcess.js';
import { checkPdf } from './pdf.js';

answerCalls(checkPdf);
