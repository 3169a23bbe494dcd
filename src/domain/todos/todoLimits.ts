import { z } from 'zod';

import { countCodePoints, toStorableText } from '../text';
import type { Folder, TodoRecord } from './todo';

/** Lengths are in code points. */
const MAX_TITLE_LENGTH = 200;
const MAX_NOTES_LENGTH = 5000;
const MAX_FOLDER_NAME_LENGTH = 60;

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine((text) => countCodePoints(text) <= maxLength, {
    error: `Use at most ${maxLength.toLocaleString('en-US')} characters`,
  });
}

const storableTextSchema = z.string().overwrite(toStorableText);

/** Pasted text can hold line breaks, which a one-line value replaces with spaces. */
function createLineSchema(emptyMessage: string): z.ZodString {
  return storableTextSchema
    .overwrite((text) => text.replace(/[\r\n]+/g, ' '))
    .trim()
    .min(1, emptyMessage);
}

export const todoTitleSchema = limitLength(createLineSchema('Enter a title'), MAX_TITLE_LENGTH);
export const todoNotesSchema = limitLength(storableTextSchema, MAX_NOTES_LENGTH);
export const folderNameSchema = limitLength(createLineSchema('Enter a name'), MAX_FOLDER_NAME_LENGTH);

function assertLength(name: string, text: string, [minLength, maxLength]: [number, number]): void {
  const length = countCodePoints(text);
  if (length < minLength || length > maxLength) {
    throw new RangeError(`${name} must have ${minLength} to ${maxLength} code points, received ${length}`);
  }
}

export function assertValidFolder({ name }: Folder): void {
  assertLength('name', name, [1, MAX_FOLDER_NAME_LENGTH]);
}

export function assertValidTodo({ title, notes, recurrencePeriods }: TodoRecord): void {
  assertLength('title', title, [1, MAX_TITLE_LENGTH]);
  assertLength('notes', notes, [0, MAX_NOTES_LENGTH]);
  if (recurrencePeriods.some(({ type, weekdays }) => type === 'chosenWeekdays' && weekdays.length === 0)) {
    throw new RangeError('weekdays must not be empty when type is chosenWeekdays');
  }
}
