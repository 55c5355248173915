import { INPUT_FONT } from '@/constants/theme';
import { useRuntime } from '@/context/runtime';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { FieldFrame, InputBox, type FieldFrameProps } from './field-frame';

interface DateBoxProps extends FieldFrameProps {
  mode?: 'date' | 'time';
  value: string;
  onChange(value: string): void;
}

export function DateBox({ mode = 'date', value, onChange, ...frameProps }: DateBoxProps) {
  const { DateTimeInput } = useRuntime().services;
  const colors = useThemeColors();
  return (
    <FieldFrame {...frameProps}>
      <InputBox hasError={frameProps.error !== undefined}>
        <DateTimeInput
          mode={mode}
          label={frameProps.label}
          value={value}
          onChange={onChange}
          textStyle={{ ...INPUT_FONT, color: colors.text }}
          accentColor={colors.primary}
        />
      </InputBox>
    </FieldFrame>
  );
}
