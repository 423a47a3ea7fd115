// A pool's child that spends what it is told to, and answers with its process id.
import { setTimeout as pause } from 'node:timers/promises';
import { cpuMs } from '../shared/childProcess.js';
import { answerPoolCalls } from '../shared/childProcessPool.js';

const kept = [];

await answerPoolCalls(async ({ workMs = 0, waitMs = 0, keepBytes = 0 }) => {
  kept.push(Buffer.alloc(keepBytes, 1));
  const until = cpuMs() + workMs;
  while (cpuMs() < until);
  await pause(waitMs);
  return process.pid;
});
