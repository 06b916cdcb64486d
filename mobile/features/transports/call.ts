import { Linking } from 'react-native';
import { toast } from '@/store/toast';

/** Opens the dialler. The "(0)" that people write after a country code is not dialled. */
export async function call(phone: string): Promise<void> {
  const digits = phone.replace(/^(\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  await Linking.openURL(`tel:${digits}`).catch(() => toast.error(`This device cannot call ${phone}`));
}
