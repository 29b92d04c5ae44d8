import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { pdfDocumentSchema } from '../../src/domain/boreLog';
import { LIMITS } from '../../src/domain/limits';
import { notFound, parseOrRefuse } from '../../src/domain/refusal';
import { noteSync, waitingCountOf } from '../accounts/devices';
import { once } from '../database/receipts';
import { acceptPdf } from '../http/bodies';
import { write, type Context } from '../http/context';
import { pathId, route, writeKeyOf, type RouteSpec } from '../http/route';
import { findLog, getVisibleLog, inSight } from './logRows';
import { pdfQuerySchema, storePdf, toPdfDocument } from './pdfs';

const PDF = 'application/pdf';
const bytesSchema = z.string().meta({ format: 'binary' });

const UPLOAD: RouteSpec = {
  summary: 'Upload the PDF of an approved version',
  access: 'user',
  query: pdfQuerySchema,
  consumes: PDF,
  body: bytesSchema,
  bodyLimit: LIMITS.pdfBytes,
  reply: pdfDocumentSchema,
};
const DOWNLOAD: RouteSpec = { summary: 'Download a PDF', access: 'user', produces: PDF, reply: bytesSchema };

export function pdfRoutes(app: FastifyInstance, context: Context): void {
  acceptPdf(app);

  route(app, 'PUT /bore-logs/:id/pdfs', UPLOAD, request =>
    write(context, async change => {
      const { db } = change;
      const found = await getVisibleLog(db, request.caller, pathId(request, 'Bore log'));
      const query = parseOrRefuse(pdfQuerySchema, request.query);
      const key = writeKeyOf(request);
      const id = await once(db, { ...key, target: `${key.target} ${query.version}` }, () =>
        storePdf(change, found, query, request.body),
      );
      await noteSync(change, request.caller, waitingCountOf(request, 1));
      return toPdfDocument(
        await db.selectFrom('pdf_documents').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
      );
    }),
  );

  route(app, 'GET /pdfs/:id', DOWNLOAD, async (request, reply) => {
    const id = pathId(request, 'PDF');
    const { bytes, version } = await context.store.read(async db => {
      const pdf = await db.selectFrom('pdf_documents').selectAll().where('id', '=', id).executeTakeFirst();
      if (!pdf || !inSight(await findLog(db, request.caller, 'id', pdf.bore_log_id))) {
        throw notFound('PDF');
      }
      return {
        ...pdf,
        ...(await db.selectFrom('pdf_files').select('bytes').where('id', '=', id).executeTakeFirstOrThrow()),
      };
    });
    return reply.type(PDF).header('content-disposition', `attachment; filename="bore-log-v${version}.pdf"`).send(bytes);
  });
}
