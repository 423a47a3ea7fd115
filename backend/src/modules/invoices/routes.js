import { boolean, date, integer, nullable, object, string } from '../../shared/schemas.js';
import { createUploads, fileProblem, filesBody } from '../../shared/uploads.js';
import { MAX_OPEN_READINGS } from './caps.js';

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
  const uploads = createUploads({ maxOpen: MAX_OPEN_READINGS, maxInMemory: 1 });

  app.post('/invoice-readings', {
    config: { access: 'holder', documentedBody: filesBody('One PDF, JPEG or PNG, under any field name') },
    schema: {
      summary: "Read an invoice's QR code. The file is not stored",
      response: { 200: object({ invoice: nullable(invoiceSchema) }) },
    },
    handler: (request) =>
      uploads.receive(request, 1, async ([file]) => {
        const reading = await fileReader.readInvoice(await file.read());
        if (reading.error) throw fileProblem(reading.error, file);
        return reading;
      }),
  });
}
