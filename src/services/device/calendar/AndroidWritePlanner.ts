import type { OccurrenceReference } from '@/domain/calendarEvent';
import { getRemainingRule } from '@/domain/events/eventSeries';
import { getDayOffset } from '@/domain/localDate';
import type { RepeatRule } from '@/domain/repeatRule';
import { getZonedTime } from '@/domain/zonedTime';
import type { EventChanges, WriteRestriction, WriteScope } from '@/services/calendarStore';

import { isFirstOccurrence, supportsExceptions, type AndroidOccurrence } from './androidOccurrence';
import {
  cancelOccurrence,
  deleteExceptionRow,
  deleteSeries,
  replaceWithCopy,
  truncateSeries,
  updateRow,
} from './androidRows';
import { getStartMs, inspectSeries, type SeriesInspection } from './androidSeries';
import type { WritePlan } from './calendarPlatform';
import { readTiming } from './nativeTiming';

/** Returns the rule that continues the series from the occurrence, moved as `changes` asks. */
function getContinuedRule(inspection: SeriesInspection, { timing }: EventChanges): RepeatRule {
  const { series, occurrenceDate, timeZone } = inspection;
  const newDate = timing && !timing.isAllDay ? getZonedTime(timing.startMs, timeZone).date : occurrenceDate;
  return getRemainingRule(series, occurrenceDate, getDayOffset(occurrenceDate, newDate));
}

/**
 * On Android the library updates only whole rows, whatever scope it is given. Every narrower update is
 * therefore a copy followed by a removal, and a copy has no attendees.
 */
export class AndroidWritePlanner {
  private readonly occurrence: AndroidOccurrence;
  private inspection?: Promise<SeriesInspection | null>;

  constructor(occurrence: AndroidOccurrence) {
    this.occurrence = occurrence;
  }

  async planUpdate(changes: EventChanges, scope: WriteScope): Promise<WritePlan<OccurrenceReference>> {
    const { occurrence } = this;
    if (occurrence.rowType === 'series') {
      return scope === 'thisEvent'
        ? this.planCopy(changes, await this.planOccurrenceRemoval())
        : this.planFutureUpdate(changes);
    }
    if (scope === 'futureEvents') {
      return 'detachedOccurrence';
    }
    // An update ignores `calendarId`, and one that adds a rule cannot be undone.
    return changes.calendarId || changes.repeatRule
      ? this.planCopy(changes, () => this.deleteRow())
      : () => updateRow(occurrence, changes);
  }

  async planDeletion(scope: WriteScope): Promise<WritePlan<void>> {
    const { occurrence } = this;
    if (occurrence.rowType === 'single') {
      return () => this.deleteRow();
    }
    if (scope === 'allEvents') {
      return () => deleteSeries(occurrence);
    }
    if (occurrence.rowType === 'exception') {
      const isSafe = scope === 'thisEvent' && supportsExceptions(occurrence.calendar);
      return isSafe ? () => deleteExceptionRow(occurrence) : 'detachedOccurrence';
    }
    return scope === 'thisEvent' ? this.planOccurrenceRemoval() : this.planFutureRemoval();
  }

  private deleteRow(): Promise<void> {
    return this.occurrence.provider.deleteEventAsync(this.occurrence.event.id);
  }

  private planCopy(changes: EventChanges, removal: WritePlan<void>): WritePlan<OccurrenceReference> {
    if (this.occurrence.hasAttendees) {
      return 'hasAttendees';
    }
    return typeof removal === 'string' ? removal : () => replaceWithCopy(this.occurrence, changes, removal);
  }

  private async planFutureUpdate(changes: EventChanges): Promise<WritePlan<OccurrenceReference>> {
    const isRuleChange = changes.repeatRule !== undefined;
    if (isFirstOccurrence(this.occurrence) && !changes.timing && !isRuleChange) {
      return () => updateRow(this.occurrence, changes);
    }
    const inspection = await this.inspectForCopy();
    if (typeof inspection === 'string') {
      return isRuleChange && inspection === 'customRule' ? 'ruleChange' : inspection;
    }
    const repeatRule = isRuleChange ? changes.repeatRule : getContinuedRule(inspection, changes);
    return this.planCopy({ ...changes, repeatRule }, this.planSplitRemoval(inspection));
  }

  private async planOccurrenceRemoval(): Promise<WritePlan<void>> {
    if (supportsExceptions(this.occurrence.calendar)) {
      return () => cancelOccurrence(this.occurrence);
    }
    // Without exceptions, the series ends before the occurrence and a copy continues after it.
    const inspection = await this.inspectForCopy();
    if (typeof inspection === 'string') {
      return inspection;
    }
    const { series, timeZone, nextInstance } = inspection;
    const removal = this.planSplitRemoval(inspection);
    if (!nextInstance) {
      return removal;
    }
    const nextDate = getZonedTime(getStartMs(nextInstance), timeZone).date;
    const continuation = {
      timing: readTiming(nextInstance, 'utc'),
      repeatRule: getRemainingRule(series, nextDate, 0),
    };
    const plan = this.planCopy(continuation, removal);
    if (typeof plan === 'string') {
      return plan;
    }
    return async () => {
      await plan();
    };
  }

  private async planFutureRemoval(): Promise<WritePlan<void>> {
    if (isFirstOccurrence(this.occurrence)) {
      return () => deleteSeries(this.occurrence);
    }
    const inspection = await this.inspectForRuleWrite();
    return typeof inspection === 'string' ? inspection : this.planSplitRemoval(inspection);
  }

  /** Removes the occurrence and all later ones from their series. */
  private planSplitRemoval({ series, hasLaterExceptionRows }: SeriesInspection): WritePlan<void> {
    // No field says whether such a row replaces an occurrence before or after the split.
    if (hasLaterExceptionRows) {
      return 'customRule';
    }
    return isFirstOccurrence(this.occurrence)
      ? () => this.deleteRow()
      : () => truncateSeries(this.occurrence, series.rule);
  }

  private async inspectForRuleWrite(): Promise<SeriesInspection | WriteRestriction> {
    if (this.occurrence.event.isAllDay) {
      return 'allDaySeries';
    }
    this.inspection ??= inspectSeries(this.occurrence);
    const inspection = await this.inspection;
    return inspection?.isSimple ? inspection : 'customRule';
  }

  private async inspectForCopy(): Promise<SeriesInspection | WriteRestriction> {
    const inspection = await this.inspectForRuleWrite();
    return typeof inspection !== 'string' && inspection.hasLaterGaps ? 'customRule' : inspection;
  }
}
