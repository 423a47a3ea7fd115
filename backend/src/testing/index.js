export { onPostgres, openTestDatabase } from './testDatabase.js';
export { OPERATOR, TEST_NOW, TOKEN_SECRET, startTestApp } from './testApp.js';
export {
  HOLDER_IBAN,
  addCareType,
  addCategoryLimit,
  addHousehold,
  addProvider,
  addTariff,
  insert,
} from './fixtures.js';
export { runCli, runOperatorCli } from './runCli.js';
export { assertRefused, startWithTariff } from './scheme.js';
export {
  aFile,
  advanceTo,
  advancingCalls,
  bodyOf,
  correct,
  lineItem,
  refundFields,
  sendRefund,
  sendingCalls,
  stageWithFile,
  transition,
  uploadFiles,
} from './sendings.js';
export { beginSignIn } from './browserSignIn.js';
export { launch, serveEnv } from './processes.js';
