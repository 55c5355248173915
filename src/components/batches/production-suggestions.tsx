import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { RANGES } from '@/constants/limits';
import { useRuntime } from '@/context/runtime';
import { listProductionSuggestions, planBatches, RECENT_SALES_DAYS } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useToday } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';
import { formatDate, shiftDate } from '@/lib/calendar';
import { memoizeByValue } from '@/lib/memoize';
import { formatCount } from '@/messages/phrases';

import { LabeledTextBox, NUMERIC_INPUT_PROPS, useNumberSchemas } from '../forms';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  DateBox,
  FieldRow,
  InputListScreen,
  InputRow,
  Stepper,
} from '../ui';

export function ProductionSuggestions() {
  const { generateId } = useRuntime();
  const tables = useTables();
  const today = useToday();
  const runCommand = useCommand();
  const numbers = useNumberSchemas();
  const { defaultCureDays: cureDays } = tables.settings;
  const [coverText, setCoverText] = useState('60');
  const [neededDate, setNeededDate] = useState(shiftDate(today, cureDays, 'day'));
  const [typedCounts, setTypedCounts] = useState<Record<string, string>>({});
  const coverDays = numbers.coverDays.safeParse(coverText);
  const suggestions = useMemo(
    () => listProductionSuggestions(tables, today, coverDays.data ?? 0),
    [tables, today, coverDays.data],
  );
  const readCount = useMemo(
    () => memoizeByValue((text: string) => numbers.countOrZero.safeParse(text)),
    [numbers],
  );
  const rows = suggestions.map((suggestion) => {
    const text =
      typedCounts[suggestion.recipe.id] ??
      String(Math.min(suggestion.suggested, RANGES.candleCount.max));
    return { ...suggestion, text, count: readCount(text) };
  });
  const selected = rows.filter(({ count }) => count.data);
  const invalid = rows.find(({ count }) => count.error);
  const pourByDate = shiftDate(neededDate, -cureDays, 'day');

  const planSelected = () =>
    runCommand(
      planBatches,
      selected.map(({ recipe, count }) => ({
        id: generateId(),
        recipeId: recipe.id,
        plannedCount: count.data ?? 0,
        pourDate: pourByDate < today ? today : pourByDate,
        cureDays,
      })),
      {
        message: `${formatCount(selected.length, 'batch', 'batches')} planned`,
        canUndo: true,
        closesScreen: true,
        onSuccess: () => router.dismissTo('/batches'),
      },
    );

  return (
    <InputListScreen
      title="What to make next"
      header={
        <Card>
          <FieldRow>
            <LabeledTextBox
              {...NUMERIC_INPUT_PROPS}
              inputMode="numeric"
              frameProps={{
                label: 'Days of sales to cover',
                error: coverDays.error?.issues[0]?.message,
              }}
              value={coverText}
              onChangeText={setCoverText}
            />
            <DateBox label="Needed by" value={neededDate} onChange={setNeededDate} />
          </FieldRow>
          <AppText color={pourByDate < today ? 'danger' : 'secondary'}>
            Pour by {formatDate(pourByDate)} to cure for {formatCount(cureDays, 'day')}. The counts
            follow your last {RECENT_SALES_DAYS} days of sales.
          </AppText>
        </Card>
      }
      sections={[{ key: '', items: rows }]}
      getItemKey={({ recipe }) => recipe.id}
      renderItem={({ recipe: { id, name }, sold, ready, curing, planned, text, count }) => (
        <InputRow
          title={name}
          caption={`${sold}\u00a0sold · ${ready}\u00a0ready · ${curing}\u00a0curing · ${planned}\u00a0planned`}
        >
          <Stepper
            label={name}
            value={text}
            hasError={!count.success}
            onChange={(typed) => setTypedCounts({ ...typedCounts, [id]: typed })}
          />
        </InputRow>
      )}
      emptyView={{
        icon: 'book',
        title: 'No recipes yet',
        message: 'Suggestions appear once you have recipes and sales.',
      }}
      footer={
        <ActionBar
          notice={
            invalid && {
              accent: 'danger',
              message: `${invalid.recipe.name}: ${invalid.count.error?.issues[0]?.message}`,
            }
          }
        >
          <Button
            label={`Plan these (${selected.length})`}
            isFlexible
            isDisabled={selected.length === 0 || invalid !== undefined}
            onPress={planSelected}
          />
        </ActionBar>
      }
    />
  );
}
