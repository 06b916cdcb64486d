import type { FastifyReply } from 'fastify';

export function sendPdf(reply: FastifyReply, name: string, bytes: Uint8Array): FastifyReply {
  // The name may hold a plate, which is a user's text.
  const fileName = name.normalize('NFKD').replace(/[^\w-]/g, '');
  return reply
    .type('application/pdf')
    .header('content-disposition', `inline; filename="${fileName}.pdf"`)
    .header('cache-control', 'no-store')
    .send(Buffer.from(bytes));
}
