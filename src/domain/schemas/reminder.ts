import * as z from 'zod/mini';

import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { FREQUENCIES } from '@/lib/recurrence';

import { createTextSchema, idSchema, localDateTimeSchema } from './fields';

export const REPEAT_VALUES = ['none', ...FREQUENCIES] as const;

export const reminderSchema = z.object({
  id: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  /** Anchors the series; snoozing and completing never change it. */
  fireAt: localDateTimeSchema,
  repeat: z.enum(REPEAT_VALUES),
  kind: z.optional(z.literal('cure_ready')),
  batchId: z.optional(idSchema),
  materialId: z.optional(idSchema),
  snoozedUntil: z.optional(localDateTimeSchema),
  /** The occurrence that `snoozedUntil` postpones. Absent means whichever is open. */
  snoozedOccurrence: z.optional(localDateTimeSchema),
  lastCompletedOccurrence: z.optional(localDateTimeSchema),
  done: z.boolean(),
});

export const NO_SNOOZE = { snoozedUntil: undefined, snoozedOccurrence: undefined };

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderInput = Omit<
  Reminder,
  'done' | 'lastCompletedOccurrence' | keyof typeof NO_SNOOZE
>;
export type Repeat = Reminder['repeat'];
