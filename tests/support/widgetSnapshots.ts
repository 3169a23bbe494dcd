import { openAppDatabase } from '@/database/database';
import { unpackFrames } from '@/domain/widgets/widgetSnapshot';
import { publishWidgets } from '@/tasks/publishWidgets';

import { createTestStandIns } from './createTestStandIns';

/** Runs the publishing task once and returns its snapshot; see `createTestStandIns` for `options`. */
export async function publishSnapshot(options = {}) {
  const services = await createTestStandIns(options);
  await publishWidgets({ services, database: await openAppDatabase(services.openDatabase()) });
  return services.widgetPublisher.snapshot;
}

/** Returns the frame that shows at the wall-clock `time`, by default the first. */
export function getFrame(timeline, time = undefined) {
  const frames = unpackFrames(timeline);
  return time ? frames.findLast((frame) => frame.startMs <= Date.parse(time)) : frames[0];
}

/** Returns the event titles of a list or a grid, in reading order. */
export function listTitles({ content }) {
  const items = content.rows ?? content.weeks?.flatMap((week) => week.lines.flat()) ?? [];
  return items.flatMap((item) => item.title ?? []);
}
