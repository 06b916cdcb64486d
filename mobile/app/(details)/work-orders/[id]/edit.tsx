export { EditOrderScreen as default } from '@/features/orders/order-form';
