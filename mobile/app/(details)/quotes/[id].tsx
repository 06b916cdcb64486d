export { QuoteScreen as default } from '@/features/orders/quote-screen';
