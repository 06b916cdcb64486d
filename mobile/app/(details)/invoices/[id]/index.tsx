export { InvoiceScreen as default } from '@/features/orders/invoice-screen';
