// The refund wizard, as a user goes through it.
import { expect } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { makeInvoicePdf, makePlainPdf } from '../../backend/src/testing/invoices.js';
import { button, chooseFiles, heading } from './app.js';
import { LOOKING_MS } from './deliberateTaps.js';
import { PROVIDER_TAX_ID } from './scheme.js';

export const CARE_TYPE = 'General practice consultation';

export const asFile = (name, buffer, mimeType = 'application/pdf') => ({ name, mimeType, buffer });
export const plainInvoice = async () => asFile('invoice.pdf', await makePlainPdf());

/** An invoice whose QR code is made out to that member. */
export const invoiceFor = async ({ taxId }, date, fields) =>
  asFile('invoice.pdf', await makeInvoicePdf({ buyerTaxId: taxId, date, ...fields }));

export const next = (page) => button(page, /^(Next|Seguinte)$/).click();
export const field = (page, name) => page.getByRole('textbox', { name });
export const expectStep = (page, title) => expect(heading(page, title)).toBeVisible();

export async function pick(page, picker, option) {
  await button(page, new RegExp(`^${picker}, `)).click();
  await page.getByRole('radio', { name: option }).click();
}

export async function startFromInvoice(page, file) {
  await button(page, /^(New refund|Novo reembolso)$/).click();
  await chooseFiles(page, button(page, /^(Choose files|Escolher ficheiros)$/), file);
}

/** From Home to the end of step 3, with only the keys for moving between its fields. */
export async function typeRequest(page, member, { invoiceNumber = 'FT 1/118', amount = '30,00' } = {}) {
  await button(page, 'New refund').click();
  await pick(page, 'Member', member.fullName);
  await next(page);
  await pick(page, 'Care type', CARE_TYPE);
  await page.getByRole('radio', { name: 'Today' }).click();
  await next(page);
  await expect(field(page, 'Provider tax number')).toBeFocused();
  await page.keyboard.type(`${PROVIDER_TAX_ID}${invoiceNumber}\n${amount}`);
}

export const attach = (page, files) => chooseFiles(page, button(page, 'Choose a file'), files);

/** From Home to Review, by typing. */
export async function reachReview(page, member, { file, ...typed } = {}) {
  await typeRequest(page, member, typed);
  await next(page);
  await attach(page, file ?? (await plainInvoice()));
  await expect(button(page, /^Remove /)).toBeVisible();
  await next(page);
  await expectStep(page, 'Review');
}

export async function submit(page) {
  await button(page, 'Submit').click();
  await expect(page).toHaveURL(/\/refund\/[\da-f-]{36}$/);
}

export const sentBy = async (household) => (await household.call('GET', '/refunds')).items;

/** Counts real taps and printable keys from now on. Choosing a file counts as the tap that opens the picker. */
export async function countEffort(page) {
  await page.evaluate(() => {
    window.effort = { taps: 0, characters: 0 };
    addEventListener('pointerdown', () => window.effort.taps++, true);
    addEventListener('input', (event) => (window.effort.characters += event.data?.length ?? 0), true);
  });
  return () => page.evaluate(() => window.effort);
}

// A real tap lasts, and the page goes on working while it does.
const HELD_MS = 50;

const POINTERS = {
  mouse: (spot, isDown) => [
    'Input.dispatchMouseEvent',
    { ...spot, type: isDown ? 'mousePressed' : 'mouseReleased', button: 'left', clickCount: 1 },
  ],
  finger: (spot, isDown) => [
    'Input.dispatchTouchEvent',
    { type: isDown ? 'touchStart' : 'touchEnd', touchPoints: isDown ? [spot] : [] },
  ],
};

/** Each tap carries its own time, so a busy machine cannot part them. */
export async function tapTwice(page, spots, apartMs, pointer = 'mouse') {
  const browser = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [index, spot] of spots.entries()) {
    for (const isDown of [true, false]) {
      const at = start + index * apartMs + (isDown ? 0 : HELD_MS);
      await sleep(Math.max(0, at - Date.now()));
      const [command, event] = POINTERS[pointer](spot, isDown);
      await browser.send(command, { ...event, timestamp: at / 1000 });
    }
  }
  await browser.detach();
}

export async function doubleTap(page, control, apartMs) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  const centre = { x: x + width / 2, y: y + height / 2 };
  await tapTwice(page, [centre, centre], apartMs);
}

/** Longer than any double tap. */
export const lookAtScreen = () => sleep(LOOKING_MS);
