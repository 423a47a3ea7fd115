import { answerPoolCalls } from '../../shared/childProcessPool.js';
import { findInvoices } from './findInvoices.js';

await answerPoolCalls(findInvoices);
