import { getOccurrenceReference, type OccurrenceReference } from '@/domain/calendarEvent';
import type { EventChanges, ScopeOption, WriteScope } from '@/services/calendarStore';
import {
  createRestrictedError,
  getEffectiveChanges,
  getSharedRestriction,
  isEmptyChange,
} from '@/services/calendarWriteRules';

import type { LoadedOccurrence, WritePlan } from './calendarPlatform';
import { truncateToSeconds } from './nativeTiming';

interface UpdateRequest {
  changes: EventChanges;
  scope: WriteScope;
}

export async function planUpdate(
  occurrence: LoadedOccurrence,
  { changes, scope }: UpdateRequest,
  supportsEndlessAllDayRepeat: boolean,
): Promise<WritePlan<OccurrenceReference>> {
  const { event, hasAttendees } = occurrence;
  const timing = changes.timing && truncateToSeconds(changes.timing);
  const effectiveChanges = getEffectiveChanges(event, { ...changes, timing });
  if (isEmptyChange(effectiveChanges)) {
    return async () => getOccurrenceReference(event);
  }
  const target = { event, hasAttendees, supportsEndlessAllDayRepeat };
  return (
    getSharedRestriction(target, effectiveChanges, scope) ?? occurrence.planUpdate(effectiveChanges, scope)
  );
}

export async function listScopeOptions(
  scopes: readonly WriteScope[],
  planWrite: (scope: WriteScope) => Promise<WritePlan<unknown>>,
): Promise<ScopeOption[]> {
  const options: ScopeOption[] = [];
  for (const scope of scopes) {
    const plan = await planWrite(scope);
    options.push({ scope, restriction: typeof plan === 'string' ? plan : null });
  }
  return options;
}

export function executePlan<Result>(plan: WritePlan<Result>, scope: WriteScope): Promise<Result> {
  if (typeof plan === 'string') {
    throw createRestrictedError(scope, plan);
  }
  return plan();
}
