export { onPostgres, openTestDatabase } from './testDatabase.js';
export { OPERATOR, TEST_NOW, startTestApp } from './testApp.js';
export { addCareType, addCategoryLimit, addHousehold, addProvider, addTariff, insert } from './fixtures.js';
export { runCli, runOperatorCli } from './runCli.js';
