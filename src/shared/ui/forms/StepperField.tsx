import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../components/Icon';
import { FONTS } from '../theme';
import { DecimalField, type TextFieldProps } from './TextField';

const STEP_HIT_SLOP = { left: 5, right: 5 };

interface StepButtonProps {
  label: string;
  icon: IconComponent;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ label, icon, isDisabled, onPress }: StepButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={STEP_HIT_SLOP}
      onPress={onPress}
      className="h-[46px] w-[34px] items-center justify-center rounded-[10px] active:bg-muted"
    >
      <Icon icon={icon} tone={isDisabled ? 'muted' : 'primary'} size={18} />
    </Pressable>
  );
}

export interface StepperFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  min?: number;
  max?: number;
}

/** A whole number. `min` and `max` limit the buttons; the form validates typed text. */
export function StepperField({
  min = 0,
  max = Infinity,
  ...fieldProps
}: StepperFieldProps): ReactElement {
  const { label, value, onChange } = fieldProps;
  const count = parseInt(value, 10) || 0;

  function changeCount(offset: number): void {
    onChange(String(Math.min(max, Math.max(min, count + offset))));
  }

  return (
    <DecimalField
      keyboardType="number-pad"
      inputStyle={styles.input}
      leading={
        <StepButton
          label={`Decrease ${label}`}
          icon={Minus}
          isDisabled={count <= min}
          onPress={() => changeCount(-1)}
        />
      }
      trailing={
        <StepButton
          label={`Increase ${label}`}
          icon={Plus}
          isDisabled={count >= max}
          onPress={() => changeCount(1)}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center', fontFamily: FONTS.semibold } });
