import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconAction } from '../ui';
import type { FieldBinding } from './field-binding';
import { CountField } from './number-field';

export function StepperField<Values extends FieldValues>({
  onStep,
  ...binding
}: FieldBinding<Values, string> & { onStep(step: 1 | -1): void }) {
  return (
    <CountField
      {...binding}
      style={{ textAlign: 'center', marginHorizontal: -SPACING.xs }}
      leading={
        <View style={{ marginLeft: -SPACING.md }}>
          <IconAction isRepeatable icon="remove" label="One fewer" onPress={() => onStep(-1)} />
        </View>
      }
      trailing={
        <View style={{ marginRight: -SPACING.md }}>
          <IconAction isRepeatable icon="add" label="One more" onPress={() => onStep(1)} />
        </View>
      }
    />
  );
}
