import { z } from 'zod';

import type { EventTiming } from '../calendarEvent';
import { addDays, toInstantMs } from '../localDate';
import { toPlainNotes } from '../notes';
import { MS_PER_SECOND } from '../time';

export const DEFAULT_COMPANION = {
  name: 'Toggl Track',
  linkTemplate:
    'toggl://tracker/timeEntry/new?startTime={start}&stopTime={end}&duration={duration}&description={notes}',
  appStoreUrl: 'https://apps.apple.com/app/id1291898086',
  playStoreUrl: 'https://play.google.com/store/apps/details?id=com.toggl.giskard',
};

export const COMPANION_PLACEHOLDERS = ['start', 'end', 'duration', 'title', 'notes'] as const;
export type CompanionPlaceholder = (typeof COMPANION_PLACEHOLDERS)[number];

type HandOffEvent = EventTiming & { title: string; notes: string };

const MAX_TEMPLATE_LENGTH = 2000;
const MAX_TEXT_CODE_POINTS = 1000;
const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;
const SCHEME_PATTERN = /^([a-z][a-z\d+-]*(?:\.[a-z\d+-]+)*):/;
/** These run code, read files, or call and message people instead of opening a tracker. */
// prettier-ignore
const REFUSED_SCHEMES = [
  'javascript', 'vbscript', 'data', 'blob', 'file', 'content', 'intent', 'about', 'tel', 'sms', 'hourworth',
];

function isPlaceholder(name: string): name is CompanionPlaceholder {
  return COMPANION_PLACEHOLDERS.some((placeholder) => placeholder === name);
}

/** Undoes what keyboards and browsers do to a link: capitals, spaces in braces and percent-encoded braces. */
function normalizeTemplate(text: string): string {
  return text
    .trim()
    .replace(/^[a-z\d+.-]+:/i, (scheme) => scheme.toLowerCase())
    .replace(/(?:\{|%7B)\s*([a-z]+)\s*(?:\}|%7D)/gi, (_, name: string) => `{${name.toLowerCase()}}`);
}

function getSchemeError(template: string): string | null {
  const scheme = SCHEME_PATTERN.exec(template)?.[1];
  if (!scheme) return 'Start with the app’s link prefix, like mytracker://';
  if (REFUSED_SCHEMES.includes(scheme)) return `A ${scheme}: link can’t open a time tracker`;
  if (scheme === 'http') return 'Use https://, so that your notes aren’t sent unencrypted';
  if (scheme === 'https' && !/^https:\/\/[^/?#{}]+(?:[/?#]|$)/.test(template)) {
    return 'Put the placeholders after the site’s name, like https://example.com/new?start={start}';
  }
  return null;
}

function getPlaceholderError(template: string): string | null {
  const names = Array.from(template.matchAll(PLACEHOLDER_PATTERN), (match) => match[1] ?? '');
  const unknownName = names.find((name) => !isPlaceholder(name));
  if (unknownName !== undefined) {
    return `{${unknownName}} isn’t a placeholder. Use {start}, {end}, {duration}, {title} or {notes}.`;
  }
  if (/[{}]/.test(template.replace(PLACEHOLDER_PATTERN, ''))) return 'A { or } is missing its other half';
  return names.length === 0 ? 'Add at least one placeholder, like {start}' : null;
}

function getTemplateError(template: string): string | null {
  if (template === '') return 'Enter the link that opens your tracker';
  if (/\s/.test(template)) return 'A link can’t contain spaces. Write %20 instead.';
  return getSchemeError(template) ?? getPlaceholderError(template);
}

/** Validates and normalizes a link template. Its messages are for the user. */
export const companionLinkTemplateSchema = z
  .string()
  .max(MAX_TEMPLATE_LENGTH, 'Keep the link to 2,000 characters or fewer')
  .transform(normalizeTemplate)
  .superRefine((template, context) => {
    const message = getTemplateError(template);
    if (message) context.addIssue({ code: 'custom', message });
  });

/** `encodeURIComponent` throws on a lone surrogate, so the cut is by code points and the text is repaired. */
function limitText(text: string): string {
  const codePoints = Array.from(text.slice(0, 2 * MAX_TEXT_CODE_POINTS));
  return codePoints.slice(0, MAX_TEXT_CODE_POINTS).join('').toWellFormed();
}

/** A null `template` selects the default companion, whose one text field takes the title when there are no notes. */
export function buildCompanionLink(event: HandOffEvent, template: string | null): string {
  const startMs = event.isAllDay ? toInstantMs(event.firstDate) : event.startMs;
  const endMs = event.isAllDay ? toInstantMs(addDays(event.lastDate, 1)) : event.endMs;
  const notes = toPlainNotes(event.notes);
  const values: Record<CompanionPlaceholder, string> = {
    start: new Date(startMs).toISOString(),
    end: new Date(endMs).toISOString(),
    duration: String(Math.round((endMs - startMs) / MS_PER_SECOND)),
    title: limitText(event.title),
    notes: limitText(template === null && notes.trim() === '' ? event.title : notes),
  };
  return (template ?? DEFAULT_COMPANION.linkTemplate).replace(PLACEHOLDER_PATTERN, (text, name: string) =>
    isPlaceholder(name) ? encodeURIComponent(values[name]) : text,
  );
}
