import { mainInvoice } from '@beneficiary/rules';
import { array, boolean, date, integer, nullable, object, string } from '../../shared/schemas.js';
import { createUploads, fileProblem, filesBody } from '../../shared/uploads.js';

export const invoiceSchema = object({
  providerTaxId: string,
  buyerTaxId: nullable(string),
  date,
  invoiceNumber: string,
  totalCents: integer,
  documentType: nullable(string),
  usable: boolean,
});

export async function invoiceRoutes(app, { fileReader }) {
  // Readings have their own queue, so that a slow one never delays a sending.
  const uploads = createUploads();

  app.post('/invoice-readings', {
    config: { access: 'holder', documentedBody: filesBody('One PDF, JPEG or PNG, under any field name') },
    schema: {
      summary:
        "Read a file's invoice codes: all of them, and the one to claim if they are one invoice. The file is not stored",
      response: { 200: object({ invoice: nullable(invoiceSchema), invoices: array(invoiceSchema) }) },
    },
    handler: (request) =>
      uploads.receive(request, 1, async ([file], caller) => {
        const { error, invoices } = await fileReader.readInvoices(await file.read(), caller);
        if (error) throw fileProblem(error, file);
        return { invoice: mainInvoice(invoices), invoices };
      }),
  });
}
