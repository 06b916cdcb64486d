import type { Appointment } from '@yardline/domain/appointment';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { toast } from '@/store/toast';
import { useLazyAppointmentQuery } from './api';

/** Loads the appointment that a notification's link names, and hands it over once. `onLoaded` must be stable. */
export function useLinkedAppointment(onLoaded: (appointment: Appointment) => void): void {
  const { appointment: id } = useLocalSearchParams<{ appointment?: string }>();
  const [read] = useLazyAppointmentQuery();
  useEffect(() => {
    if (!id) return;
    read(id).unwrap().then(onLoaded, toast.error);
    router.setParams({ appointment: undefined });
  }, [id, read, onLoaded]);
}
