import { quoteInput, quotePatch, quoteQuery, quoteSchema } from '@yardline/domain/quote';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import { listQuotes, readQuote } from '../models/orders/quote';
import { decideQuote, deleteQuote } from '../models/orders/quote-decision';
import { addQuote } from '../models/orders/quote-write';

export const quoteRoutes: Routes = async (app) => {
  serveResource(app, '/quotes', {
    record: quoteSchema,
    list: [quoteQuery, listQuotes],
    read: readQuote,
    create: [quoteInput, addQuote],
    edit: [quotePatch, decideQuote],
    remove: deleteQuote,
  });
};
