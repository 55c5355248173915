import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/context/runtime';

import { AppText, BottomSheet, Button, ExpandableGroup, ValueRow } from '../ui';

export function DialogHost() {
  const dialog = useStore(useRuntime().overlays.state, (state) => state.dialog);
  if (!dialog) return null;
  const { title, message, details, actions, dismissLabel = 'Cancel', close } = dialog;
  return (
    <BottomSheet title={title} onClose={close}>
      {message !== undefined && (
        <ScrollView
          tabIndex={0}
          contentContainerStyle={{ gap: SPACING.md, paddingBottom: SPACING.sm }}
        >
          <AppText color="secondary">{message}</AppText>
          {details && details.length > 0 && (
            <ExpandableGroup
              items={details}
              renderItem={({ label, ...detail }, index) => (
                <ValueRow key={index} title={label} {...detail} />
              )}
            />
          )}
        </ScrollView>
      )}
      <ScrollView
        style={{ flexGrow: 0, flexShrink: Number(message === undefined) }}
        contentContainerStyle={{ gap: SPACING.sm }}
      >
        {actions.map(({ label, value, variant }) => (
          <Button key={value} label={label} variant={variant} onPress={() => close(value)} />
        ))}
      </ScrollView>
      {dismissLabel !== null && <Button label={dismissLabel} variant="neutral" onPress={close} />}
    </BottomSheet>
  );
}
