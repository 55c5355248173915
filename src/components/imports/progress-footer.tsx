import { ActionBar, AppText, Button, Column, RatioBar } from '../ui';

export function ProgressFooter({
  label,
  ratio,
  onCancel,
}: {
  label: string;
  ratio: number;
  onCancel(): void;
}) {
  const percent = Math.round(ratio * 100);
  return (
    <ActionBar>
      <Column
        isFlexible
        gap="sm"
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
      >
        <AppText variant="label" isNumeric>
          {label}… {percent}%
        </AppText>
        <RatioBar ratio={ratio} />
      </Column>
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </ActionBar>
  );
}
