import { z } from 'zod';

import { countCodePoints } from '../text';

/** Lengths are in code points. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_FOLDER_NAME_LENGTH = 60;

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine((text) => countCodePoints(text) <= maxLength, {
    error: `Use at most ${maxLength.toLocaleString('en-US')} characters`,
  });
}

/** Pasted text can hold line breaks, which a one-line value replaces with spaces. */
function createLineSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\r\n]+/g, ' '))
    .trim()
    .min(1, emptyMessage);
}

export const todoTitleSchema = limitLength(createLineSchema('Enter a title'), MAX_TITLE_LENGTH);
export const todoNotesSchema = limitLength(z.string(), MAX_NOTES_LENGTH);
export const folderNameSchema = limitLength(createLineSchema('Enter a name'), MAX_FOLDER_NAME_LENGTH);
