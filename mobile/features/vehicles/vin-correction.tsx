import { vinField } from '@yardline/domain/vehicle';
import { correctedVin } from '@yardline/domain/vin';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';

interface VinCorrectionProps {
  typed: string;
  onCorrect: (vin: string) => void;
}

/** Offers the VIN that was meant, when the typed one cannot be saved. */
export function VinCorrection({ typed, onCorrect }: VinCorrectionProps): ReactNode {
  const vin = vinField.safeParse(typed).success ? null : correctedVin(typed);
  return vin && <Button variant="outlined" label={`Use ${vin}`} onPress={() => onCorrect(vin)} />;
}
