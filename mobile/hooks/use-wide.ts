import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

export function useWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
