import type { DeviceLocale } from '@/domain/deviceLocale';
import { settingsSchema, type Settings } from '@/domain/settings';

import { SCENARIO_NAMES, type ScenarioName } from '../scenarios';

export interface PreviewOptions {
  scenarioName: ScenarioName;
  /** Null follows the real clock. */
  fixedNowMs: number | null;
  /** Replaces the scenario's settings when its data is first created. */
  settings: Partial<Settings>;
  launchUrl: string | null;
  fontScale: number;
}

/** Reads `scenario`, `now`, `settings` (JSON), `link` and `fontScale` from the query string. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(location.search);
  const requestedName = parameters.get('scenario') ?? 'demo';
  const scenarioName = SCENARIO_NAMES.find((name) => name === requestedName);
  if (!scenarioName) {
    throw new RangeError(`scenario must be one of ${SCENARIO_NAMES.join(', ')}, received ${requestedName}`);
  }
  // A query string decodes the plus sign of a zone offset as a space.
  const nowText = parameters.get('now')?.replace(' ', '+');
  const fixedNowMs = nowText ? Date.parse(nowText) : null;
  if (Number.isNaN(fixedNowMs)) throw new RangeError(`now must be an ISO instant, received ${nowText}`);

  const settings = settingsSchema.partial().parse(JSON.parse(parameters.get('settings') ?? '{}'));
  const fontScale = Number(parameters.get('fontScale') ?? 1);
  return { scenarioName, fixedNowMs, settings, launchUrl: parameters.get('link'), fontScale };
}

export function readBrowserLocale(): DeviceLocale {
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    timeZone,
    uses24HourClock: !hour12,
    firstWeekday: locale === 'en-US' ? 'sun' : 'mon',
  };
}
