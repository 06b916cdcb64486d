import { Readable } from 'node:stream';
import { exportFileName, exportParams } from '@yardline/domain/export';
import { dayIn } from '@yardline/domain/time';
import { BYTE_ORDER_MARK, csvLines } from '../csv/write';
import type { Routes } from '../http/routes';
import { startExport } from '../models/overview/export';

export const exportRoutes: Routes = async (app, { step }) => {
  const schema = { params: exportParams, description: 'Answers with CSV, in UTF-8 with a byte-order mark.' };

  app.get('/export/:entity', { schema }, async (request, reply) => {
    const { entity } = request.params;
    // Before the first byte, so that a refusal can still be an error answer.
    const { zone, headers, first } = await step(() => request.transact((tx) => startExport(tx, entity)));

    // A transaction a page, and the next page only when the client has taken this one. A failure on the
    // way breaks the connection, so that half a file cannot be mistaken for a whole one.
    async function* lines(): AsyncGenerator<string> {
      yield BYTE_ORDER_MARK + csvLines([headers, ...first.rows]);
      for (let { next } = first; next;) {
        const read = next;
        const page = await step(() => request.transact(read));
        yield csvLines(page.rows);
        ({ next } = page);
      }
    }

    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${exportFileName(entity, dayIn(zone))}"`)
      .send(Readable.from(lines(), { objectMode: false }));
  });
};
