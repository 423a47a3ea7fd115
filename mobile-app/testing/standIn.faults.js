// What the screens rely on, asked of the real backend and of the stand-in. Every call through `both` also
// asserts that the two replies are equal, field for field.
import { MAX_DOCUMENT_BYTES, sumOf } from '@beneficiary/rules';
import { randomUUID } from 'node:crypto';
// First, since it replaces the phone's parts that the API client loads.
import { advanceTo, aFile, both, correct, reset, setTime } from './standInTwin';
import { api } from '../shared/services/apiClient';
import { useSessionStore } from '../shared/services/session/sessionStore';
import { careType, COIMBRA, HOLDER_IBAN, INES, JOAO, makeRefund } from './fixtures';
import { failWith, server, standIn } from './standIn';

const aRequest = (fields) => ({
  id: randomUUID(),
  beneficiaryId: JOAO.id,
  careTypeCode: 'CON-GP',
  careDate: '2027-03-01',
  providerTaxId: '599990015',
  invoiceNumber: `FT ${randomUUID()}`,
  amountClaimedCents: 3000,
  ...fields,
});

const line = (careTypeCode, claimedCents, quantity = 1) => ({ careTypeCode, quantity, claimedCents });
const withLines = (...lineItems) => ({
  lineItems,
  careTypeCode: lineItems[0].careTypeCode,
  amountClaimedCents: sumOf(lineItems, 'claimedCents'),
});

const idsOf = (items) => items.map(({ id }) => id);
const refusal = (status, code, field = null) => ({ status, code, field });
const expectReply = (call, reply) => expect(call).resolves.toMatchObject(reply);

async function stage(fields, files = [aFile()]) {
  const request = aRequest(fields);
  await both.stageRefund(request);
  await both.uploadDocuments(request.id, files, { attemptId: request.attemptId });
  return {
    id: request.id,
    request,
    files,
    submit: (sent = files, more) =>
      both.submitRefund(request.id, { documentIds: idsOf(sent), attemptId: request.attemptId, ...more }),
  };
}

async function send(fields, state, decision) {
  const sending = await stage(fields);
  await sending.submit();
  if (state) await advanceTo(sending, state, decision);
  return sending;
}

describe('staging', () => {
  test('a draft is tidied, can be staged again with its files kept, and is in no list', async () => {
    const { request, files } = await stage();
    await expectReply(both.stageRefund({ ...request, invoiceNumber: ' FT  7 ' }), {
      state: 'draft',
      invoiceNumber: 'FT 7',
      documents: [{ id: files[0].id }],
    });
    await expectReply(both.listRefunds(), { items: [] });
    await expectReply(both.listMovements(5), []);
  });

  test.each([
    [{ beneficiaryId: randomUUID() }, 404, 'not_found'],
    [{ careTypeCode: 'NONE' }, 422, 'unknown_care_type'],
    [{ careDate: '2027-03-16' }, 422, 'care_date_future'],
    [{ careDate: '2026-09-14', amountClaimedCents: 0 }, 422, 'care_date_too_old'],
    [{ providerTaxId: INES.taxId }, 422, 'tax_id_is_buyers'],
    [{ providerTaxId: '599990016' }, 422, 'tax_id_invalid'],
    [{ providerTaxId: JOAO.taxId }, 422, 'tax_id_is_buyers'],
    [{ invoiceNumber: ' ' }, 422, 'required'],
    [{ amountClaimedCents: 1_000_001 }, 422, 'amount_too_high'],
  ])('bad fields are refused by name (%#)', (fields, status, code) =>
    expectReply(both.stageRefund(aRequest(fields)), refusal(status, code, Object.keys(fields)[0])),
  );

  test('a sent request can be repeated, even once its date is too old, but not changed', async () => {
    const { request } = await send();
    await setTime('2027-12-01T10:00:00.000Z');
    await expectReply(both.stageRefund(request), { state: 'submitted' });
    await expectReply(both.stageRefund({ ...request, amountClaimedCents: 1 }), refusal(409, 'already_sent'));
  });

  test("a member's invoice is sent once, unless its rejection allows another try", async () => {
    const duplicate = refusal(409, 'duplicate_invoice', 'invoiceNumber');
    const rival = await stage({ invoiceNumber: 'FT 1' });
    const first = await send({ invoiceNumber: 'FT 1' });
    await expectReply(both.stageRefund(aRequest({ invoiceNumber: 'ft1' })), duplicate);
    await expectReply(rival.submit(), duplicate);
    await advanceTo(first, 'rejected', { resendable: true });
    await expectReply(rival.submit(), { state: 'submitted' });
  });

  test('only a draft can be deleted', async () => {
    const [draft, sent] = [await stage(), await send()];
    await both.deleteRefund(draft.id);
    for (const call of [
      both.getRefund,
      both.deleteRefund,
      () => draft.submit(),
      (id) => both.uploadDocuments(id, draft.files),
    ])
      await expectReply(call(draft.id), refusal(404, 'not_found'));
    await expectReply(both.deleteRefund(sent.id), refusal(409, 'wrong_state'));
  });
});

describe('uploading', () => {
  test.each([
    ['file_empty', 422, { bytes: Buffer.alloc(0) }],
    ['file_type', 422, { bytes: Buffer.from('Plain text'), type: 'text/plain' }],
    ['file_too_large', 413, { bytes: Buffer.alloc(MAX_DOCUMENT_BYTES + 1) }],
  ])('%s names the file, and the others are not stored', async (code, status, content) => {
    const [{ id }, bad] = [await stage(), aFile(content)];
    await expectReply(both.uploadDocuments(id, [aFile(), bad]), refusal(status, code, bad.id));
    await expectReply(both.getRefund(id), { documents: [{}] });
  });

  test('a sent request takes a repeat, and a new file only when it is awaiting documents', async () => {
    const [{ id, files }, answer] = [await send(), [aFile()]];
    await expectReply(both.uploadDocuments(id, answer), refusal(409, 'wrong_state'));
    await advanceTo({ id }, 'awaiting_documents');
    await expectReply(both.uploadDocuments(id, files), { state: 'awaiting_documents', documents: [{}] });
    const answered = await both.uploadDocuments(id, answer);
    expect(answered).toMatchObject({ state: 'under_review', documents: [{}, { id: answer[0].id }] });
    expect(await both.uploadDocuments(id, answer)).toEqual(answered);
  });
});

describe('submitting', () => {
  test('it keeps only the listed files, and a repeat changes nothing', async () => {
    const { files, submit } = await stage({}, [aFile(), aFile()]);
    await setTime('2027-03-16T10:00:00.000Z');
    const sent = await submit([files[1]]);
    expect(sent).toMatchObject({ state: 'submitted', iban: HOLDER_IBAN, documents: [{ id: files[1].id }] });
    expect(await submit()).toEqual(sent);
  });

  test('it needs one to five files that were uploaded, and a date that is still good', async () => {
    const [{ id, submit }, six] = [await stage(), Array.from({ length: 6 }, aFile)];
    await expectReply(submit([]), refusal(422, 'no_documents', 'documents'));
    await expectReply(submit(six), refusal(422, 'too_many_documents', 'documents'));
    await expectReply(both.uploadDocuments(id, six), refusal(422, 'too_many_documents', 'documents'));
    await expectReply(submit([six[0]]), refusal(422, 'document_missing', six[0].id));
    await setTime('2027-12-01T10:00:00.000Z');
    await expectReply(submit(), refusal(422, 'care_date_too_old', 'careDate'));
    await expectReply(both.getRefund(id), { state: 'draft', documents: [{}] });
  });

  test('it needs an IBAN', async () => {
    await reset(({ household }) => (household.members[0].contact.iban = null));
    await expectReply((await stage()).submit(), refusal(422, 'no_iban', 'iban'));
  });
});

describe('lines', () => {
  const MIXED = withLines(line('DEN-SC', 4500), line('DEN-FI', 6000), line('CON-SP', 4500));

  test.each([
    [withLines(line('LAB', 100), line('LAB', 100, 0)), 'quantity_invalid', 'lineItems.1.quantity'],
    [withLines(line('LAB', 100), line('NONE', 100)), 'unknown_care_type', 'lineItems.1.careTypeCode'],
    [withLines(...Array(21).fill(line('LAB', 100))), 'too_many_lines', 'lineItems'],
    [{ ...MIXED, amountClaimedCents: 100 }, 'lines_disagree', 'amountClaimedCents'],
  ])('a bad line is refused by name (%#)', (fields, code, field) =>
    expectReply(both.stageRefund(aRequest(fields)), refusal(422, code, field)),
  );

  test.each([
    [withLines(line('PHY', 35_000, 10)), 12_000],
    [MIXED, 6750],
    [withLines(line('DEN-SC', 6000, 3)), 3200],
    [withLines(line('OPT', 15_000), line('OPT', 15_000)), 18_000],
  ])('makeRefund pays lines as the backend does (%#)', async (fields, amountRefundedCents) => {
    const { id, request } = await send(fields, 'paid');
    const { lineItems, timeline, quantity } = await both.getRefund(id);
    expect(makeRefund({ lineItems: request.lineItems, state: 'paid' })).toMatchObject({
      ...{ lineItems, quantity, amountRefundedCents, amountClaimedCents: request.amountClaimedCents },
      timeline: timeline.map(({ state, amountCents }) => ({ state, amountCents })),
    });
    await both.listLimits(2027);
  });

  test('restated and corrected lines count as the scheme has them, and the claim stays on record', async () => {
    const sent = await send(MIXED, 'approved', { lineItems: [line('CON-GP', 4500), line('DEN-FI', 6000)] });
    await correct(sent, {
      lineItems: [line('CON-GP', 4500), { ...line('DEN-FI', 6000), refundedCents: 1000 }],
    });
    await expectReply(both.getRefund(sent.id), {
      claimedLineItems: MIXED.lineItems,
      lineItems: [{ decidedBy: 'cap' }, { decidedBy: 'operator' }],
    });
    await expectReply(both.stageRefund(sent.request), { state: 'approved' });
    await expectReply(both.listRefunds({ category: 'Dental' }), { items: [{ id: sent.id }] });
    await expectReply(both.listMovements(2), [
      { event: 'corrected', amountCents: 3000, lineCount: 2 },
      { event: null, amountCents: 4250 },
    ]);
    await expectReply(both.getGlobalPosition(2027), { expensesCents: 10_500, refundedCents: 3000 });
  });

  test('evidence names a file that was sent, and is kept', async () => {
    const { files, submit } = await stage(withLines(line('PHY', 3500)));
    await expectReply(
      submit(files, { evidence: { prescription: randomUUID() } }),
      refusal(422, 'invalid', 'evidence'),
    );
    const evidence = { prescription: files[0].id };
    await expectReply(submit(files, { evidence }), {
      state: 'submitted',
      evidence,
      payeeName: INES.fullName,
    });
  });
});

describe('attempts', () => {
  const CLOSED = refusal(409, 'attempt_closed');

  test('the calls of a closed attempt are refused, and a new attempt goes through', async () => {
    const attemptId = randomUUID();
    const { id, request, files, submit } = await stage({ attemptId });
    await expectReply(both.closeAttempt(id, attemptId), { state: 'draft', reference: null });
    await expectReply(both.stageRefund(request), CLOSED);
    await expectReply(both.uploadDocuments(id, [aFile()], { attemptId }), CLOSED);
    await expectReply(submit(), CLOSED);

    const next = { attemptId: randomUUID() };
    await expectReply(submit(files, next), CLOSED);
    await both.stageRefund({ ...request, ...next });
    await expectReply(submit(files, next), { state: 'submitted' });
    await expectReply(both.closeAttempt(id, next.attemptId), { state: 'submitted', reference: 'string' });
  });

  test('an answer can be closed, and a request that was never staged cannot', async () => {
    const [{ id }, attemptId] = [await send({}, 'awaiting_documents'), randomUUID()];
    await both.closeAttempt(id, attemptId);
    await expectReply(both.uploadDocuments(id, [aFile()], { attemptId }), CLOSED);
    await expectReply(both.closeAttempt(randomUUID(), attemptId), refusal(404, 'not_found'));
  });
});

describe('the tariff', () => {
  test("a year's reply has all its rows, and is not sent twice", async () => {
    await reset(({ careTypes, categoryLimits }) => {
      careTypes.push(careType('LAB', 'Laboratory tests', 'Diagnostics', 0.5, 4000, { from: '2027-06-01' }));
      careTypes.push(
        careType('OPT', 'Glasses', 'Optical', 0.8, 18_000, { from: '2027-02-01', active: false }),
      );
      categoryLimits.Dental = [categoryLimits.Dental, { year: 2027, limitQty: 6, limitCents: null }];
    });
    const { otherRows, categoryLimits } = await both.getTariff(2027);
    expect(otherRows.map(({ code }) => code)).toEqual(['OPT', 'OPT', 'LAB']);
    expect(categoryLimits).toContainEqual(expect.objectContaining({ category: 'Dental', limitQty: 6 }));
    await expectReply(both.getTariff(2026), { otherRows: [] });
    for (const side of [api, standIn]) {
      const { etag } = await side.getTariff(2027);
      expect(await side.getTariff(2027, etag)).toBeNull();
      expect(await side.getTariff(2026, etag)).not.toBeNull();
    }
    await expectReply(
      both.stageRefund(aRequest({ careTypeCode: 'OPT' })),
      refusal(422, 'unknown_care_type', 'careTypeCode'),
    );
    await expectReply(both.stageRefund(aRequest({ careTypeCode: 'OPT', careDate: '2027-01-31' })), {
      state: 'draft',
    });
  });

  test("a past year's limits also list an unused category that a later period holds back", async () => {
    await reset(({ categoryLimits }) => {
      categoryLimits.Dental = [
        categoryLimits.Dental,
        { year: 2027, limitQty: 6, limitCents: null, periodYears: 2 },
      ];
    });
    await expectReply(
      both.listLimits(2026),
      Array(2).fill({ category: 'Dental', limitQty: 12, remainingQty: 6 }),
    );
  });

  test('limits list only what is in use, over its period', async () => {
    await expectReply(both.listLimits(2027), []);
    await send({ ...withLines(line('HEAR', 100_000, 2)), careDate: '2026-12-01' }, 'paid');
    await expectReply(both.listLimits(2027), [
      { category: 'Hearing', careTypes: [{ code: 'HEAR', remainingQty: 0, moreAvailableIn: 2029 }] },
    ]);
  });
});

describe('what was sent', () => {
  test('lists, limits and the global position count each request by its member, care, year and state', async () => {
    const paid = await send({ careTypeCode: 'DEN-SC', amountClaimedCents: 6000 }, 'paid', { quantity: 2 });
    const pending = await send({ careTypeCode: 'DEN-SC' }, 'awaiting_documents');
    const lastYears = await send({ beneficiaryId: INES.id, careDate: '2026-12-31' }, 'approved');
    const rejected = await send({}, 'rejected');
    for (const [filters, found] of [
      [{}, [rejected, lastYears, pending, paid]],
      [{ state: 'paid' }, [paid]],
      [{ beneficiaryId: INES.id }, [lastYears]],
      [{ category: 'Dental' }, [pending, paid]],
      [{ category: 'Consultations', year: 2027 }, [rejected]],
    ]) {
      expect(idsOf((await both.listRefunds(filters)).items)).toEqual(idsOf(found));
    }
    await expectReply(both.listRefunds({ beneficiaryId: randomUUID() }), refusal(404, 'not_found'));
    await expectReply(both.getRefund(paid.id), { lineItems: [{ quantity: 2, refundedCents: 4000 }] });
    expect(
      (await both.listLimits(2027)).filter(({ usedQty, pendingQty }) => usedQty || pendingQty),
    ).toMatchObject([
      { beneficiaryId: JOAO.id, category: 'Dental', usedQty: 2, pendingQty: 1, remainingCents: 26_000 },
    ]);
    await expectReply(both.getGlobalPosition(2027), { expensesCents: 6000, refundedCents: 4000 });
  });

  test('a request sent again and the one that it replaces name each other', async () => {
    const rejected = await send({}, 'rejected');
    await correct(rejected, { resendable: true });
    const replacing = { replacesId: rejected.id };
    await expectReply(both.checkInvoice(aRequest(replacing)), { similar: [] });
    const { id } = await send(replacing);
    await expectReply(both.listRefunds(), { items: [replacing, { replacedById: id }] });
    await expectReply(both.checkInvoice({ ...aRequest(), beneficiaryId: INES.id }), { similar: [{ id }] });
  });

  // The backend keeps the usual waits until its clock has moved on, so this ends later than any other test, with none.
  test('a request says when it will probably be decided, while there is enough recent history', async () => {
    const [care, history] = [{ careDate: '2030-03-01' }, []];
    await reset(({ household }) => (household.members[1].cardValidUntil = '2035-12-31'));
    await setTime('2030-03-15T10:00:00.000Z');
    while (history.length < 20) history.push(await send(care));
    await setTime('2030-03-18T10:00:00.000Z');
    for (const sent of history) await advanceTo(sent, 'rejected');
    await setTime('2030-03-19T10:00:00.000Z');
    server.waits.decision = 3 * 24 * 60;
    const { id } = await send(care);
    await expectReply(both.getRefund(id), { expected: { outcome: 'decided', by: '2030-03-22' } });

    await setTime('2030-07-01T10:00:00.000Z');
    server.waits = {};
    await expectReply(both.getRefund(id), { expected: null });
  });

  test('a list comes 30 at a time', async () => {
    const oldest = await send();
    for (let count = 0; count < 30; count++) await send();
    for (const side of [api, standIn]) {
      const { next: cursor } = await side.listRefunds();
      await expectReply(side.listRefunds({ cursor }), { items: [{ id: oldest.id }], next: null });
    }
  });

  test('each change of state is a movement, newest first', async () => {
    const [first, second] = [await send(), await send()];
    await setTime('2027-03-16T10:00:00.000Z');
    await advanceTo(first, 'paid');
    await expectReply(both.listMovements(4), [
      { refundId: first.id, kind: 'payment', amountCents: 2000 },
      { state: 'approved', amountCents: 2000 },
      { state: 'under_review', amountCents: null },
      { refundId: second.id, kind: 'submitted', amountCents: 3000 },
    ]);
  });

  test("an invoice check finds the duplicate, the similar ones and the member's last care type", async () => {
    const joaos = await send({ careTypeCode: 'LAB' });
    const iness = await send({ beneficiaryId: INES.id });
    await expectReply(
      both.checkInvoice({ ...joaos.request, id: randomUUID(), providerTaxId: '599 990 015' }),
      {
        lastCareTypeCode: 'LAB',
        claimedCents: 3000,
        duplicate: { id: joaos.id },
        similar: [{ id: iness.id }],
      },
    );
    await expectReply(both.checkInvoice({ providerTaxId: '599990015' }), { lastCareTypeCode: 'CON-GP' });
    await expectReply(both.checkInvoice({ providerTaxId: '599990023' }), { lastCareTypeCode: null });
  });
});

test('a contact change waits beside the accepted data, and replaces the one before', async () => {
  const change = (fields) => both.requestContactChange({ beneficiaryId: INES.id, ...fields });
  await expectReply(change({ email: ' INES@example.org' }), refusal(422, 'no_changes'));
  await expectReply(change({ email: 'ines' }), refusal(422, 'email_invalid', 'email'));
  await expectReply(change({ beneficiaryId: randomUUID(), town: 'Faro' }), refusal(404, 'not_found'));
  await change({ email: 'new@example.org' });
  await change({ town: 'Faro' });
  const { contact } = (await both.getHousehold()).members[0];
  expect(contact).toEqual({ ...INES.contact, pendingChange: true, pending: { town: 'Faro' } });

  await expectReply(change({ postcode: '' }), refusal(422, 'address_incomplete', 'postcode'));
  expect(await both.withdrawContactChange(INES.id)).toEqual(INES.contact);
  await expectReply(both.markOutcomeSeen(randomUUID()), refusal(404, 'not_found'));
});

test.each([
  ['listSupportBrackets', undefined],
  ['searchProviders', { lat: COIMBRA.lat, lng: COIMBRA.lng, radiusKm: 10, q: 'practice' }],
  ['searchProviders', { town: 'coimbra', radiusKm: 10 }],
  ['listSpecialties', undefined],
  ['findPlaces', 'coim'],
  ['listFaq', undefined],
  ['listContacts', undefined],
  ['listNews', undefined],
])('%s finds the same items', async (name, argument) => {
  const reply = await both[name](argument);
  expect((reply.items ?? reply).length).toBeGreaterThan(0);
});

test('the other calls have the same replies', async () => {
  expect(Object.keys(standIn).sort()).toEqual(Object.keys(api).sort());
  server.invoice = {
    providerTaxId: '599990015',
    buyerTaxId: null,
    date: '2026-03-10',
    invoiceNumber: 'FR 2026/118',
    totalCents: 4500,
    documentType: 'FR',
    usable: true,
  };
  await expectReply(both.readInvoice(aFile()), { invoice: server.invoice });
  await expectReply(both.getHealth(), { status: 'ok' });
  await expectReply(
    both.searchProviders({ town: 'None', radiusKm: 5 }),
    refusal(422, 'unknown_town', 'town'),
  );
  await expectReply(both.refreshSession(useSessionStore.getState().tokens.refreshToken), {
    accessToken: 'string',
  });
});

test.each([
  [409, refusal(409, 'duplicate_invoice', 'invoiceNumber'), 0],
  [401, { status: 401 }, 0],
  ['5xx', { status: 503 }, 0],
  ['html', { status: 502 }, 0],
  ['timeout', { status: 0 }, 0],
  ['lost_reply', { status: 0 }, 1],
])("the stand-in's %s switch fails a call", async (failure, error, stored) => {
  failWith(failure, 'stageRefund');
  await expect(standIn.stageRefund(aRequest())).rejects.toMatchObject(error);
  expect(server.refunds).toHaveLength(stored);
});

test("the stand-in's stall lasts until the call is cancelled", async () => {
  failWith('stall');
  const controller = new AbortController();
  const call = standIn.stageRefund(aRequest(), { signal: controller.signal });
  controller.abort();
  await expect(call).rejects.toMatchObject({ code: 'cancelled' });
  expect(server.refunds).toEqual([]);
});
