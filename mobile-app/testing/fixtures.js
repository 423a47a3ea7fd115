// Made-up replies for the stand-in.
import * as rules from '@beneficiary/rules';
import { randomUUID } from 'node:crypto';

export const today = () => rules.dateAt(Date.now(), 0);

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
    cardValidUntil: rules.addDays(today(), 900),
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
      idDocExpiry: rules.addDays(today(), 900),
      pendingChange: false,
      pending: null,
      outcomes: [],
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

/** A tariff row. `fields` may give `annualQtyLimit`, `periodYears`, `requires`, `from` and `active`. */
export const careType = (code, name, category, refundRate, capPerActCents, fields) => ({
  ...{ code, name, category, categoryName: category, refundRate, capPerActCents },
  ...{ annualQtyLimit: null, periodYears: 1, requires: [], from: rules.FROM_THE_START, active: true },
  ...fields,
});

export const CARE_TYPES = [
  careType('DEN-SC', 'Dental scaling', 'Dental', 0.8, 2000, { annualQtyLimit: 2 }),
  careType('CON-GP', 'General practice consultation', 'Consultations', 0.8, 2000),
  careType('OPT', 'Glasses or contact lenses', 'Optical', 0.8, 18000),
  careType('LAB', 'Laboratory tests', 'Diagnostics', 0.75, 4000),
  careType('DEN-FI', 'Dental filling', 'Dental', 0.8, 2250),
  careType('CON-SP', 'Specialist consultation', 'Consultations', 0.8, 2500),
  careType('PHY', 'Physiotherapy session', 'Therapies', 0.7, 1200, {
    annualQtyLimit: 60,
    requires: ['prescription'],
  }),
  careType('HEAR', 'Hearing aid', 'Hearing', 0.8, 60000, { annualQtyLimit: 2, periodYears: 3 }),
];

// A category has one row, or a list of rows that each have a `year`. A row may have `periodYears`.
const CATEGORY_LIMITS = {
  Consultations: { limitQty: 24, limitCents: null },
  Dental: { limitQty: 12, limitCents: 30000 },
  Diagnostics: { limitQty: null, limitCents: null },
  Hearing: { limitQty: null, limitCents: null },
  Optical: { limitQty: null, limitCents: 18000 },
  Therapies: { limitQty: 60, limitCents: 60000 },
};

export const categoryLimitRows = () =>
  Object.entries(server.categoryLimits).flatMap(([category, rows]) =>
    [rows].flat().map((row) => ({ category, year: 2000, periodYears: 1, ...row })),
  );

export const currentTariff = () =>
  rules.createTariff({ careTypes: server.careTypes, categoryLimits: categoryLimitRows() });

const NO_CALCULATION = {
  decidedBy: null,
  refundRate: null,
  capPerActCents: null,
  formulaCents: null,
  allowedCents: null,
};

function nameLine(line, careDate) {
  const { name, category } = currentTariff().careTypeOn(line.careTypeCode, careDate);
  return { careTypeName: name, category, ...line };
}

/**
 * The fields of a request once it is approved, for a member who has used nothing. What a test states stands: a line's
 * own figures, or the `amountRefundedCents` of an only line, which then uses all its acts.
 */
export function approvedFields({ lineItems, careDate, source, amountRefundedCents }) {
  const stated = lineItems.map((line) => {
    const refundedCents = line.refundedCents ?? (lineItems.length === 1 ? amountRefundedCents : null);
    const refundedQuantity = line.refundedQuantity ?? (refundedCents ? line.quantity : null);
    return { ...line, refundedCents, refundedQuantity };
  });
  const estimate = rules.estimateRefund(
    { lineItems: stated, careDate },
    { tariff: currentTariff(), usage: [] },
  );
  const workedOut = [
    'refundedCents',
    'refundedQuantity',
    ...(source === 'import' ? [] : Object.keys(NO_CALCULATION)),
  ];
  const lines = stated.map((line, index) => ({
    ...line,
    ...Object.fromEntries(workedOut.map((field) => [field, line[field] ?? estimate.lineItems[index][field]])),
  }));
  return { lineItems: lines, amountRefundedCents: rules.sumOf(lines, 'refundedCents') };
}

export function timelineEntry({ amountClaimedCents, amountRefundedCents }, entry) {
  const amounts = { submitted: amountClaimedCents, approved: amountRefundedCents, paid: amountRefundedCents };
  return { event: null, message: null, amountCents: amounts[entry.state] ?? null, ...entry };
}

function statesUpTo({ state, source }) {
  if (state === 'submitted' || source === 'import') return [state];
  return [...new Set(['submitted', 'under_review', state === 'paid' ? 'approved' : state, state])];
}

let serial = 1000;
export const nextReference = () => rules.referenceOf(++serial);

/** A sent request in its fullest shape. Give it `lineItems`, or the fields of its only line. */
export function makeRefund(fields = {}) {
  const { beneficiaryId = JOAO.id, careDate = today(), quantity = 1, amountClaimedCents = 3000 } = fields;
  const lines = fields.lineItems ?? [
    { careTypeCode: fields.careTypeCode ?? 'CON-GP', quantity, claimedCents: amountClaimedCents },
  ];
  const lineItems = lines.map((line) =>
    nameLine(
      { quantity: 1, refundedQuantity: null, refundedCents: null, ...NO_CALCULATION, ...line },
      careDate,
    ),
  );
  const claimedLineItems = fields.claimedLineItems?.map((line) => nameLine(line, careDate)) ?? null;
  const [{ careTypeCode, careTypeName, category }] = lineItems;
  // The same for all, so that the order of a test's list is also their order in time.
  const at = `${today()}T00:00:00.000Z`;
  const refund = {
    id: randomUUID(),
    reference: nextReference(),
    beneficiaryId,
    beneficiaryName: server.household.members.find(({ id }) => id === beneficiaryId).fullName,
    state: 'submitted',
    source: 'app',
    ...{ careTypeCode, careTypeName, category, careDate },
    providerTaxId: '599990015',
    invoiceNumber: `FT ${rules.yearOf(today())}/1`,
    quantity: rules.sumOf(lineItems, 'quantity'),
    amountClaimedCents: rules.sumOf(claimedLineItems ?? lineItems, 'claimedCents'),
    amountRefundedCents: null,
    rejectionReason: null,
    resendable: false,
    replacesId: null,
    replacedById: null,
    iban: HOLDER_IBAN,
    payeeName: INES.fullName,
    documents: [],
    evidence: {},
    expected: null,
    createdAt: at,
    updatedAt: at,
    ...fields,
    lineItems,
    claimedLineItems,
  };
  if (rules.USED_STATES.includes(refund.state)) Object.assign(refund, approvedFields(refund));
  const timeline = fields.timeline ?? statesUpTo(refund).map((state) => ({ state, at }));
  return { ...refund, timeline: timeline.map((entry) => timelineEntry(refund, entry)) };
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
      // By request: the attempt that staged it last, and those that were closed.
      attempts: {},
      // The usual minutes until a `decision`, a `decision_after_asking` and a `payment`, which give `expected`.
      waits: {},
      // What a reading finds: the list under the file's name, or else this one invoice.
      invoicesByFileName: {},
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

/** The stand-in's data. */
export const server = startingData();
