export { NewQuoteScreen as default } from '@/features/orders/quote-form';
