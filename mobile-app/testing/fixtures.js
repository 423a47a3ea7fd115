// Made-up replies for the stand-in.
import { addDays, dateAt, yearOf } from '@beneficiary/rules';
import { randomUUID } from 'node:crypto';

export const today = () => dateAt(Date.now(), 0);

const HOUSEHOLD_ID = '00000000-0000-4000-8000-000000000100';
export const HOLDER_IBAN = 'PT50999900010000000000167';

function member(number, role, fullName, taxId, contact) {
  const id = `00000000-0000-4000-8000-000000000${number}`;
  return {
    id,
    householdId: HOUSEHOLD_ID,
    role,
    fullName,
    beneficiaryNumber: `000000${number}`,
    birthDate: '1982-03-14',
    cardValidUntil: addDays(today(), 900),
    cardQrPayload: `card-${number}`,
    taxId,
    contact: {
      beneficiaryId: id,
      email: null,
      mobile: null,
      addressLine: 'Rua do Exemplo 1',
      postcode: '3000-001',
      town: 'Coimbra',
      iban: null,
      idDocType: 'citizen_card',
      idDocNumber: `90000${number}`,
      idDocExpiry: addDays(today(), 900),
      pendingChange: false,
      pending: null,
      ...contact,
    },
  };
}

export const INES = member(101, 'holder', 'Inês Conceição Exemplo', '299990010', {
  email: 'ines@example.org',
  mobile: '910000001',
  iban: HOLDER_IBAN,
});
export const JOAO = member(102, 'dependant', 'João Exemplo', '299990028');

const careType = (code, name, category, refundRate, capPerActCents, annualQtyLimit = null) => ({
  code,
  name,
  category,
  refundRate,
  capPerActCents,
  annualQtyLimit,
});

export const CARE_TYPES = [
  careType('DEN-SC', 'Dental scaling', 'Dental', 0.8, 2000, 2),
  careType('CON-GP', 'General practice consultation', 'Consultations', 0.8, 2000),
  careType('OPT', 'Glasses or contact lenses', 'Optical', 0.8, 18000),
  careType('LAB', 'Laboratory tests', 'Diagnostics', 0.75, 4000),
];

const CATEGORY_LIMITS = {
  Consultations: { limitQty: 24, limitCents: null },
  Dental: { limitQty: 12, limitCents: 30000 },
  Diagnostics: { limitQty: null, limitCents: null },
  Optical: { limitQty: null, limitCents: 18000 },
};

/** A sent request in its fullest shape. */
export function makeRefund(fields = {}) {
  const { beneficiaryId = JOAO.id, careTypeCode = 'CON-GP', state = 'submitted' } = fields;
  const { name, category } = CARE_TYPES.find(({ code }) => code === careTypeCode);
  // The same for all, so that the order of a test's list is also their order in time.
  const at = `${today()}T00:00:00.000Z`;
  return {
    id: randomUUID(),
    beneficiaryId,
    beneficiaryName: [INES, JOAO].find(({ id }) => id === beneficiaryId).fullName,
    state,
    careTypeCode,
    careTypeName: name,
    category,
    careDate: today(),
    providerTaxId: '599990015',
    invoiceNumber: `FT ${yearOf(today())}/1`,
    amountClaimedCents: 3000,
    amountRefundedCents: null,
    rejectionReason: null,
    quantity: 1,
    resendable: false,
    source: 'app',
    iban: HOLDER_IBAN,
    documents: [],
    timeline: [{ state, at, message: null }],
    createdAt: at,
    updatedAt: at,
    ...fields,
  };
}

export const COIMBRA = {
  name: 'Coimbra',
  municipality: 'Coimbra',
  district: 'Coimbra',
  lat: 40.2,
  lng: -8.42,
};

/** The stand-in's data at the start of a test. A test may change any of it. */
export const startingData = () =>
  JSON.parse(
    JSON.stringify({
      household: { id: HOUSEHOLD_ID, holderId: INES.id, members: [INES, JOAO] },
      careTypes: CARE_TYPES,
      categoryLimits: CATEGORY_LIMITS,
      refunds: [],
      invoice: null,
      supportBrackets: [
        {
          supportType: 'residential',
          incomeFromCents: 0,
          incomeToCents: 50000,
          monthlyMaxCents: 40000,
          rate: 0.5,
        },
        {
          supportType: 'residential',
          incomeFromCents: 50001,
          incomeToCents: 90000,
          monthlyMaxCents: 30000,
          rate: 0.4,
        },
        {
          supportType: 'home_support',
          incomeFromCents: 0,
          incomeToCents: 50000,
          monthlyMaxCents: 20000,
          rate: 0.6,
        },
      ],
      places: [COIMBRA],
      providers: [
        {
          id: 'P1',
          name: 'Clínica Exemplo do Mondego',
          specialty: 'General practice',
          lat: 40.2089,
          lng: -8.4266,
          phone: '239000001',
          addressLine: 'Rua da Amostra 10',
          town: 'Coimbra',
          distanceKm: 1.137,
        },
      ],
      faq: [
        { id: 'F1', topic: 'Refunds', question: 'How long do I have?', answerMarkdown: '**Six months**.' },
      ],
      contacts: [{ id: 'C1', kind: 'phone', label: 'Help line', value: '210000000', hours: 'Weekdays' }],
      news: [
        {
          id: 'A1',
          title: 'Limits start again in January',
          summary: 'A new year brings new limits.',
          body: "Last year's care still counts against last year's limits.",
          publishedAt: '2027-01-02T09:00:00.000Z',
        },
      ],
    }),
  );
