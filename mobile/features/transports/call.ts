import { dialString } from '@yardline/domain/phone';
import { Linking } from 'react-native';
import { toast } from '@/store/toast';

export async function call(phone: string): Promise<void> {
  await Linking.openURL(`tel:${dialString(phone)}`).catch(() =>
    toast.error(`This device cannot call ${phone}`),
  );
}
