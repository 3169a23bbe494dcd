import { z } from 'zod';

import { companionLinkTemplateSchema } from '../events/companionLink';
import { MAX_GOAL_THEME_LENGTH } from '../goalTheme';
import { isLocalDate } from '../localDate';
import { PERIOD_SCOPES, type PeriodScope } from '../periodKey';
import { portableSettingsSchema } from '../settings';
import { countCodePoints, toStorableText } from '../text';
import { MINUTES_PER_DAY } from '../time';
import { RECURRENCE_TYPES } from '../todoRecurrence';
import { PRIORITIES } from '../todos/todo';
import { folderNameSchema, todoNotesSchema, todoTitleSchema } from '../todos/todoLimits';
import { ALL_LIST_ID, INBOX_LIST_ID, TODAY_LIST_ID } from '../todos/todoList';

export const BACKUP_FORMAT = 'hourworth-backup';
export const BACKUP_VERSION = 1;

const SMART_LIST_IDS = [TODAY_LIST_ID, ALL_LIST_ID, INBOX_LIST_ID];

const PERIOD_KEY_CHECKS: Record<PeriodScope, (periodKey: string) => boolean> = {
  life: (periodKey) => periodKey === 'life',
  year: (periodKey) => isLocalDate(`${periodKey}-01-01`),
  month: (periodKey) => isLocalDate(`${periodKey}-01`),
  week: (periodKey) => /^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/.test(periodKey),
  day: isLocalDate,
};

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** A year below 1000 would not compare correctly as a `LocalDate`. */
const dateSchema = z.iso.date().regex(/^[1-9]/);
/** A tool that rewrites the file can put a space before the time, or use an offset. The database holds UTC. */
const rewrittenInstantSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());
/** Every check has an instant, so the form that the app writes is tried first and needs no conversion. */
const instantSchema = z.iso.datetime().or(rewrittenInstantSchema);

const recurrencePeriodSchema = z
  .object({
    type: z.enum(RECURRENCE_TYPES),
    weekdays: z.array(z.int().min(0).max(6)),
    startDate: dateSchema,
    firstDate: dateSchema,
    lastDate: dateSchema.nullable(),
  })
  .refine(({ type, weekdays }) => type !== 'chosenWeekdays' || weekdays.length > 0, { path: ['weekdays'] })
  .refine(({ firstDate, lastDate }) => lastDate === null || lastDate >= firstDate, { path: ['lastDate'] });

const folderSchema = z.object({
  id: idSchema.refine((id) => !SMART_LIST_IDS.includes(id)),
  name: folderNameSchema,
  parentId: idSchema.nullable(),
  sortIndex: z.int(),
});

const todoSchema = z.object({
  id: idSchema,
  title: todoTitleSchema,
  notes: todoNotesSchema,
  priority: z.literal(PRIORITIES),
  dueDate: dateSchema.nullable(),
  parentId: idSchema.nullable(),
  folderIds: z.array(idSchema),
  recurrencePeriods: z.array(recurrencePeriodSchema),
  isStopped: z.boolean(),
  completedDate: dateSchema.nullable(),
  reminderMinute: z.int().min(0).lt(MINUTES_PER_DAY).nullable(),
  sortIndex: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  checks: z.array(z.object({ date: dateSchema, checkedAt: instantSchema })),
  skippedDates: z.array(dateSchema),
});

const themeTextSchema = z
  .string()
  .overwrite(toStorableText)
  .min(1)
  .refine((text) => countCodePoints(text) <= MAX_GOAL_THEME_LENGTH);

const themeSchema = z
  .object({ scope: z.enum(PERIOD_SCOPES), periodKey: z.string(), text: themeTextSchema })
  .refine(({ scope, periodKey }) => PERIOD_KEY_CHECKS[scope](periodKey), { path: ['periodKey'] });

/** The fields that every version has, and that tell a newer backup from a damaged one. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

/** docs/backup-format.md describes this format. Unknown keys are dropped. */
export const backupFileSchema = backupHeaderSchema.extend({
  version: z.number().pipe(z.literal(BACKUP_VERSION)),
  exportedAt: instantSchema,
  settings: portableSettingsSchema.extend({ companionLinkTemplate: companionLinkTemplateSchema.nullable() }),
  folders: z.array(folderSchema),
  todos: z.array(todoSchema),
  themes: z.array(themeSchema),
});

export type BackupFile = z.infer<typeof backupFileSchema>;
export type BackupTodo = BackupFile['todos'][number];
