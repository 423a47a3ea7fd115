import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays, earliestCareDate } from '@beneficiary/rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { HOLDER_IBAN, INES, JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp } from '../../testing/launchApp';
import { server } from '../../testing/standIn';
import { button, heading, pauseNextCall, resumeDraft, storedDrafts, storeDraft } from '../../testing/wizard';
import { Shortcuts } from '../home/components/Shortcuts';
import { DraftRow } from '../refunds/components/DraftRow';
import { useStepNavigation } from './hooks/useStepNavigation';

// Spies that count renders outside the step.
jest.mock('../home/components/Shortcuts', () => ({
  Shortcuts: jest.fn(jest.requireActual('../home/components/Shortcuts').Shortcuts),
}));
jest.mock('../refunds/components/DraftRow', () => ({
  DraftRow: jest.fn(jest.requireActual('../refunds/components/DraftRow').DraftRow),
}));
jest.mock('./hooks/useStepNavigation', () => ({
  useStepNavigation: jest.fn(jest.requireActual('./hooks/useStepNavigation').useStepNavigation),
}));

const spoken = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
const input = (label) => screen.getByLabelText(label);
const NO_INVOICE = { step: 'invoice', providerTaxId: '', invoiceNumber: '', amountText: '' };

test('opening the wizard and leaving it untouched makes no draft', async () => {
  const user = await launchApp({ at: 'RefundWizard', params: { beneficiaryId: JOAO.id } });
  await heading('Your invoice');
  await user.press(await button('Back'));
  await heading('Hello, Inês');
  expect(await storedDrafts()).toEqual([]);
});

test('a member and a care type in the route are filled in, and controls have roles and states', async () => {
  const user = await launchApp({
    at: 'RefundWizard',
    params: { beneficiaryId: JOAO.id, careTypeCode: 'OPT' },
  });
  expect(await button('Member, João Exemplo')).toBeCollapsed();
  await user.press(await button('Next'));
  await button('Care type, Glasses or contact lenses');

  await user.press(await button('Next'));
  expect(spoken()).toContain('Date of care: Choose the date of care.');
  await user.press(screen.getByRole('radio', { name: 'Yesterday', checked: false }));
  expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
  expect(await storedDrafts()).toMatchObject([{ careDate: addDays(today(), -1), step: 'care' }]);
});

test("a new step moves the screen reader's focus to its heading, and says which step it is", async () => {
  const focused = [];
  AccessibilityInfo.sendAccessibilityEvent.mockImplementation(({ props }, event) =>
    focused.push([event, props.children]),
  );
  const { user } = await resumeDraft({ step: 'care' });
  await waitFor(() => expect(focused).toEqual([['focus', 'What care was it?']]));
  await user.press(await button('Back'));
  await waitFor(() => expect(focused.slice(1)).toEqual([['focus', 'Who is it for?']]));
  expect(spoken().at(-1)).toBe('Step 1 of 5');
});

test('each field has its keypad, and an empty one is at fault only after Next', async () => {
  const { user } = await resumeDraft(NO_INVOICE);
  expect(input('Provider tax number')).toHaveProp('inputMode', 'numeric');
  expect(input('Amount paid')).toHaveProp('inputMode', 'decimal');
  expect(screen.queryByText(/^Enter the/)).toBeNull();
  await user.press(await button('Next'));
  expect(screen.getAllByText(/^Enter the/)).toHaveLength(3);
  expect(input('Amount paid')).toHaveProp('accessibilityHint', 'Enter the amount that you paid.');
});

test('a fault shows beside its field and says how to mend it, but not halfway through a value', async () => {
  await resumeDraft(NO_INVOICE);
  for (const [label, text, message] of [
    ['Provider tax number', '123456780', /not a valid tax number/],
    ['Provider tax number', JOAO.taxId, /the buyer's tax number/],
    ['Provider tax number', '1234', /has 9 digits/],
    ['Amount paid', '1.234', /thousands or cents/],
    ['Amount paid', '10000,01', /at most/],
    ['Amount paid', '0', /more than 0/],
  ]) {
    fireEvent.changeText(input(label), text);
    if (['1234', '0'].includes(text)) expect(screen.queryByText(message)).toBeNull();
    fireEvent(input(label), 'blur');
    expect(input(label).props.accessibilityHint).toMatch(message);
  }
});

test('a decimal comma keeps its cents, and Review shows the estimate and the IBAN', async () => {
  const { user } = await resumeDraft({ step: 'invoice', amountText: '' });
  await user.type(input('Amount paid'), '12,85', { submitEditing: true, skipBlur: true });
  expect(await screen.findByText('€12.85 paid')).toBeVisible();
  expect(screen.getByText('€10.28')).toBeVisible();
  expect(screen.getByText(/^PT50/).props.children.replaceAll(' ', '')).toBe(HOLDER_IBAN);
  expect(screen.getByText(`To be paid to ${INES.fullName}`)).toBeVisible();
});

test('each Edit link opens its step, and Next returns to Review', async () => {
  const { user } = await resumeDraft();
  const titles = {
    member: 'Who is it for?',
    care: /What care/,
    invoice: 'The invoice',
    documents: 'Documents',
  };
  for (const [step, title] of Object.entries(titles)) {
    await user.press(await button(`Edit ${step}`));
    await heading(title);
    await user.press(await button('Next'));
  }
  await heading('Review');
});

test("the system's Back goes one step back, and leaves from the first", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await resumeDraft({ step: 'invoice' });
  const pressBack = () => act(async () => listen.mock.calls.findLast(([, handle]) => handle()));
  for (const title of [/What care/, 'Who is it for?', 'Hello, Inês']) {
    await pressBack();
    await heading(title);
  }
  expect(await storedDrafts()).toHaveLength(1);
});

test.each([
  [{ careDate: addDays(earliestCareDate(today()), -1) }, /What care/, /more than 6 months ago/],
  [{ careTypeCode: 'RETIRED' }, /What care/, /not in the tariff/],
  [
    { beneficiaryId: '00000000-0000-4000-8000-000000000999' },
    'Who is it for?',
    /no longer in your household/,
  ],
])('a draft with %j opens at that step and says why', async (fields, title, reason) => {
  await resumeDraft(fields);
  await heading(title);
  expect(await screen.findByText(reason)).toBeVisible();
});

test('Review names a near deadline, and a similar request', async () => {
  const careDate = addDays(earliestCareDate(today()), 3);
  server.refunds = [makeRefund({ careDate, invoiceNumber: 'RC 1/9', amountClaimedCents: 4500 })];
  await resumeDraft({ careDate });
  expect(await screen.findByText(/The last day to send/)).toBeVisible();
  expect(await screen.findByText(/invoice RC 1\/9/)).toBeVisible();
  expect(await button('Submit')).toBeEnabled();
});

test('with no accepted IBAN, Review says so, links to Profile and keeps the draft', async () => {
  server.household.members[0].contact.iban = null;
  const { user } = await resumeDraft();
  expect(await button('Submit')).toBeDisabled();
  await user.press(await button('Open Profile'));
  await screen.findByLabelText('IBAN');
  expect(await storedDrafts()).toHaveLength(1);
});

test('a key renders only its step, and no storage write holds it up', async () => {
  await storeDraft({ step: 'invoice', invoiceNumber: '' });
  const user = await launchApp();
  await user.press(await screen.findByRole('tab', { name: 'Refunds' }));
  await screen.findByText('General practice consultation');
  await user.press(await button(/Draft/));
  await heading('The invoice');
  await act(async () => {});

  const others = [Shortcuts, DraftRow, useStepNavigation];
  const renders = others.map(({ mock }) => mock.calls.length);
  const finishWrite = pauseNextCall(AsyncStorage.setItem);
  for (const text of ['F', 'FT', 'FT 7']) {
    fireEvent.changeText(input('Invoice number'), text);
    expect(input('Invoice number')).toHaveDisplayValue(text);
  }
  expect(Math.min(...renders)).toBeGreaterThan(0);
  expect(others.map(({ mock }) => mock.calls.length)).toEqual(renders);
  finishWrite();
  await waitFor(async () => expect(await storedDrafts()).toMatchObject([{ invoiceNumber: 'FT 7' }]));
});
