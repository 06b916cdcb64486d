export { EditInvoiceScreen as default } from '@/features/orders/invoice-form';
