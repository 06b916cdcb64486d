export { NewOrderScreen as default } from '@/features/orders/order-form';
