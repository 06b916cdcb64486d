export { NewInvoiceScreen as default } from '@/features/orders/invoice-form';
