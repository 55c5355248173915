import Constants from 'expo-constants';
import { router } from 'expo-router';
import * as z from 'zod/mini';

import { MAX_CURRENCY_SYMBOL_LENGTH } from '@/constants/limits';
import { CURRENCY_SYMBOL_PATTERN, saveSettings } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { WEIGHT_DISPLAYS } from '@/lib/units';
import { listOptions } from '@/messages/labels';

import {
  ChoiceField,
  CountField,
  createRequiredTextSchema,
  EditorScreen,
  TextInputField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { AppText, Card, ItemGroup, ListItem } from '../ui';

function createSchema(numbers: NumberSchemas) {
  return z.object({
    currencySymbol: createRequiredTextSchema(
      MAX_CURRENCY_SYMBOL_LENGTH,
      'Enter a symbol, like $ or €.',
    ).check(z.regex(CURRENCY_SYMBOL_PATTERN, 'Use a symbol or letters, like $ or kr.')),
    weightDisplay: z.enum(WEIGHT_DISPLAYS),
    defaultCureDays: numbers.cureDays,
  });
}

export function SettingsEditor() {
  const { settings } = useTables();
  const { form, control, submitCommand } = useEditor(createSchema, {
    ...settings,
    defaultCureDays: String(settings.defaultCureDays),
  });
  return (
    <EditorScreen
      title="Settings"
      form={form}
      onSave={(fields) => submitCommand(saveSettings, fields, { message: 'Settings saved' })}
    >
      <Card>
        <TextInputField
          control={control}
          name="currencySymbol"
          label="Currency symbol"
          hint="Amounts aren’t converted."
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
        <ChoiceField
          control={control}
          name="weightDisplay"
          label="Show weights in"
          options={listOptions({ g: 'Grams', oz: 'Ounces' })}
        />
        <CountField control={control} name="defaultCureDays" label="Default cure days" />
      </Card>
      <ItemGroup>
        <ListItem
          icon="shield-checkmark"
          title="Privacy and estimates"
          onPress={() => router.push('/privacy')}
        />
        <ListItem
          icon="trash"
          accent="danger"
          title="Delete all data"
          onPress={() => router.replace('/delete-data')}
        />
      </ItemGroup>
      <AppText variant="caption" align="center">
        Pourbook {Constants.expoConfig?.version}
      </AppText>
    </EditorScreen>
  );
}
