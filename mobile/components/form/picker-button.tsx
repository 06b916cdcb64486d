import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/constants/theme';
import { IconButton } from '../button';
import { Icon, type IconName } from '../icon';
import { Touchable } from '../touchable';
import { inputStyles, type FieldProps } from './field-frame';

interface PickerButtonProps {
  field: FieldProps;
  /** The value as a screen reader says it. */
  valueText: string;
  icon: IconName;
  onPress: () => void;
  /** Adds a Clear button. */
  onClear?: () => void;
  children: ReactNode;
}

/** Looks like an input, shows the chosen value, and opens a picker. */
export function PickerButton({
  field,
  valueText,
  icon,
  onPress,
  onClear,
  children,
}: PickerButtonProps): ReactNode {
  return (
    <View style={layout.row}>
      <Touchable
        aria-label={`${field.label}: ${valueText}`}
        onPress={onPress}
        style={[inputStyles.box, inputStyles.button, layout.fill, field.error ? inputStyles.invalid : null]}
      >
        <View style={layout.fill}>{children}</View>
        <Icon name={icon} size={18} />
      </Touchable>
      {onClear && <IconButton icon="close-circle" label={`Clear ${field.label}`} onPress={onClear} />}
    </View>
  );
}
