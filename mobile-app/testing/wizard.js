// Drafts as they rest on a phone, and the wizard's controls, for screen tests.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { INES, JOAO, today } from './fixtures';
import { launchApp } from './launchApp';
import { aPdf, disk } from './phoneFiles';

export const button = (name) => screen.findByRole('button', { name });
export const heading = (name) => screen.findByRole('heading', { name });

/** What the backend reads from the QR code of an invoice made out to João. */
export const aReading = (fields) => ({
  providerTaxId: '599990015',
  buyerTaxId: JOAO.taxId,
  date: today(),
  invoiceNumber: 'FR 1/118',
  totalCents: 4500,
  documentType: 'FR',
  usable: true,
  ...fields,
});

export function storePdf(name = 'invoice.pdf') {
  const { bytes } = aPdf(name);
  const file = {
    id: randomUUID(),
    name,
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    invoice: null,
  };
  disk.files.set(`${disk.appFolder}drafts/${file.id}.pdf`, bytes);
  return file;
}

export const aLine = (careTypeCode, quantityText = '1', amountText = '') => ({
  key: randomUUID(),
  careTypeCode,
  quantityText,
  amountText,
});

/** Stores a complete draft. */
export async function storeDraft({ careTypeCode = 'CON-GP', ...fields } = {}) {
  const draft = {
    version: 2,
    kind: 'request',
    id: randomUUID(),
    holderId: INES.id,
    step: 'review',
    beneficiaryId: JOAO.id,
    lines: [aLine(careTypeCode)],
    careDate: today(),
    providerTaxId: '599990015',
    invoiceNumber: 'FR 1/118',
    amountText: '45,00',
    files: fields.files ?? [storePdf()],
    evidence: {},
    filled: {},
    refusals: [],
    replacesId: null,
    pile: null,
    touched: true,
    picking: false,
    staged: false,
    attemptId: fields.unconfirmed ? randomUUID() : null,
    unconfirmed: false,
    failure: null,
    createdAt: '2027-01-06T10:00:00.000Z',
    updatedAt: '2027-01-06T10:00:00.000Z',
    ...fields,
  };
  await AsyncStorage.setItem(`draft:${draft.id}`, JSON.stringify(draft));
  return draft;
}

/** Starts the app in the wizard, on a stored draft. */
export async function resumeDraft(fields) {
  const draft = await storeDraft(fields);
  const user = await launchApp({ at: 'RefundWizard', params: { draftId: draft.id } });
  await screen.findByText(/^Step \d of 5$/);
  return { draft, user };
}

export async function storedDrafts() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft:'));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text));
}

export const storedFiles = () => [...disk.files.keys()].filter((uri) => uri.startsWith(disk.appFolder));

/** Pauses a mock's next call. Gives the function that lets it go on, or answer with the value given. */
export function pauseNextCall(mock) {
  const usual = mock.getMockImplementation();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  mock.mockImplementationOnce(async (...args) => (await released) ?? usual(...args));
  return release;
}
