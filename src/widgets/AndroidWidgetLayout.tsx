import { Box, Column, Row, Spacer, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  height,
  openURL,
  padding,
  size,
  width,
} from '@expo/ui/jetpack-compose/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ComponentProps, ReactElement } from 'react';

import type {
  PackedWidgetFrame,
  WidgetContent,
  WidgetDay,
  WidgetGrid,
  WidgetList,
  WidgetSegment,
  WidgetTimeline,
} from '@/domain/widgets/widgetSnapshot';

interface AndroidWidgetProps {
  timelineJson?: string;
  fontScale?: number;
}

type TextOptions = {
  size: number;
  color: string;
  isBold?: boolean;
  modifiers?: ComponentProps<typeof Text>['modifiers'];
};

/**
 * Draws all three widgets. The directive turns this function into source text that runs alone in a separate
 * runtime, so it can use only its own declarations and the @expo/ui exports, under their exported names.
 * That runtime reports no size and ignores `weight`, so the lengths are fixed whole dp that fit the minimum sizes in
 * `widgetDefinitions.json`. A row or column holds at most ten children.
 */
export function AndroidWidgetLayout(
  props: AndroidWidgetProps | undefined,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const CHARACTER_WIDTH = 6.8;
  const DAY_WIDTH = 42;
  const DAY_LABEL_SIZE = 17;
  const LINE_HEIGHT = 13;
  const MAX_WEEK_HEIGHT = 46;
  const MONTH_WEEKS_HEIGHT = 276;
  const ROW_HEIGHT = 22;
  const GRID_WIDTH = 7 * DAY_WIDTH;
  const isDark = environment.colorScheme === 'dark';

  function renderText(text: string, options: TextOptions): ReactElement {
    // The heights are fixed, so text keeps its size under a larger system font.
    const fontSize = options.size / Math.max(1, props?.fontScale ?? 1);
    const style = { fontSize, fontWeight: options.isBold ? 'bold' : 'normal' } as const;
    return (
      <Text maxLines={1} color={options.color} style={style} modifiers={options.modifiers ?? []}>
        {text}
      </Text>
    );
  }

  function renderCard(surface: string, url: string, children: ReactElement[]): ReactElement {
    const modifiers = [
      fillMaxSize(),
      background(surface),
      cornerRadius(20),
      openURL(url),
      padding(5, 8, 5, 4),
    ];
    return (
      <Column horizontalAlignment="center" verticalAlignment="center" modifiers={modifiers}>
        {children}
      </Column>
    );
  }

  function renderMessage(
    message: { heading: string; body: string },
    color: string,
    mutedColor: string,
  ): ReactElement {
    return (
      <Column horizontalAlignment="center" verticalAlignment="center" modifiers={[height(5 * ROW_HEIGHT)]}>
        {renderText(message.heading, { size: 15, color, isBold: true })}
        {renderText(message.body, { size: 12, color: mutedColor })}
      </Column>
    );
  }

  if (!props?.timelineJson) {
    // The app has not run yet, so there is no palette.
    const message = { heading: 'Open Hourworth to start', body: 'Your events will appear here.' };
    return isDark
      ? renderCard('#1C1C21', 'hourworth://', [renderMessage(message, '#F4F4F5', '#A1A1AA')])
      : renderCard('#FFFFFF', 'hourworth://', [renderMessage(message, '#18181B', '#636369')]);
  }

  const timeline: WidgetTimeline = JSON.parse(props.timelineJson);
  const colors = timeline.palettes[isDark ? 'dark' : 'light'];
  const startedFrames = timeline.frames.filter((candidate) => candidate.startMs <= Date.now());
  const frame = (startedFrames.pop() ?? timeline.frames[0]) as PackedWidgetFrame;
  const content = timeline.contents[frame.contentIndex] as WidgetContent;

  function renderList(list: WidgetList): ReactElement {
    const timeModifiers = [
      width(Math.ceil(list.timeLabelLength * CHARACTER_WIDTH) + 20),
      padding(7, 0, 0, 0),
    ];
    const costWidth = Math.ceil(list.costLabelLength * CHARACTER_WIDTH) + 8;
    return (
      <Column modifiers={[fillMaxWidth(), height(5 * ROW_HEIGHT), padding(10, 0, 10, 0)]}>
        {list.rows.map((row, index) => (
          <Box
            key={index}
            contentAlignment="centerEnd"
            modifiers={[fillMaxWidth(), height(ROW_HEIGHT), openURL(row.url)]}
          >
            <Row verticalAlignment="center" modifiers={[fillMaxSize(), padding(0, 0, costWidth, 0)]}>
              <Box
                modifiers={[
                  size(3, 14),
                  background(colors.events[row.color]?.solid ?? row.color),
                  cornerRadius(2),
                ]}
              />
              {renderText(row.timeLabel, { size: 12, color: colors.mutedText, modifiers: timeModifiers })}
              {renderText(row.title, { size: 13, color: colors.text })}
            </Row>
            {renderText(row.costLabel, { size: 12, color: colors.cost, isBold: true })}
          </Box>
        ))}
      </Column>
    );
  }

  function renderCentered(text: string, options: TextOptions): ReactElement {
    return (
      <Box contentAlignment="center" modifiers={options.modifiers}>
        {renderText(text, { size: options.size, color: options.color, isBold: options.isBold })}
      </Box>
    );
  }

  function renderDay(day: WidgetDay, weekHeight: number): ReactElement {
    const isToday = day.date === frame.today;
    const labelColor = day.isMuted ? colors.mutedText : colors.text;
    const labelSize = size(DAY_LABEL_SIZE, DAY_LABEL_SIZE);
    const todayModifiers = [labelSize, background(colors.accent), cornerRadius(DAY_LABEL_SIZE)];
    return (
      <Box contentAlignment="topCenter" modifiers={[size(DAY_WIDTH, weekHeight), openURL(day.url)]}>
        {isToday
          ? renderCentered(day.label, {
              size: 10,
              color: colors.onAccent,
              isBold: true,
              modifiers: todayModifiers,
            })
          : renderText(day.label, {
              size: 10,
              color: labelColor,
              isBold: !day.isMuted,
              modifiers: [padding(0, 2, 0, 0)],
            })}
        {day.overflowLabel !== '' &&
          renderText(day.overflowLabel, {
            size: 7,
            color: colors.mutedText,
            modifiers: [padding(DAY_WIDTH - 13, 3, 0, 0)],
          })}
      </Box>
    );
  }

  function renderSegment(segment: WidgetSegment): ReactElement {
    const segmentWidth = segment.dayCount * DAY_WIDTH;
    if (segment.kind === 'gap') return <Spacer modifiers={[width(segmentWidth)]} />;
    const eventColors = colors.events[segment.color] ?? { solid: segment.color, onSolid: colors.text };
    // A stripe is the two dp of the box that the text's own background leaves uncovered.
    return segment.kind === 'stripe' ? (
      <Box
        modifiers={[size(segmentWidth, LINE_HEIGHT - 1), background(eventColors.solid), padding(2, 0, 0, 0)]}
      >
        {renderText(segment.title, {
          size: 9,
          color: colors.text,
          modifiers: [fillMaxSize(), background(colors.surface), padding(2, 0, 1, 0)],
        })}
      </Box>
    ) : (
      <Box modifiers={[size(segmentWidth, LINE_HEIGHT - 1), padding(0, 0, 2, 0)]}>
        {renderText(segment.title, {
          size: 9,
          color: eventColors.onSolid,
          isBold: true,
          modifiers: [fillMaxSize(), background(eventColors.solid), cornerRadius(3), padding(3, 0, 1, 0)],
        })}
      </Box>
    );
  }

  function renderGrid(grid: WidgetGrid): ReactElement {
    const weekHeight =
      grid.weeks.length > 2 ? Math.floor(MONTH_WEEKS_HEIGHT / grid.weeks.length) : MAX_WEEK_HEIGHT;
    const weekdayModifiers = [size(DAY_WIDTH, 15)];
    return (
      <Column>
        <Row>
          {grid.weekdayLabels.map((label) =>
            renderCentered(label, { size: 9, color: colors.mutedText, modifiers: weekdayModifiers }),
          )}
        </Row>
        {grid.weeks.map((week, index) => (
          <Box key={index} modifiers={[size(GRID_WIDTH, weekHeight)]}>
            <Box modifiers={[size(GRID_WIDTH, 1), background(colors.gridLine)]} />
            <Column modifiers={[padding(0, DAY_LABEL_SIZE + 3, 0, 0)]}>
              {week.lines.map((segments, lineIndex) => (
                <Row key={lineIndex} modifiers={[height(LINE_HEIGHT)]}>
                  {segments.map(renderSegment)}
                </Row>
              ))}
            </Column>
            <Row modifiers={[padding(0, 2, 0, 0)]}>
              {week.days.map((day) => renderDay(day, weekHeight - 2))}
            </Row>
          </Box>
        ))}
      </Column>
    );
  }

  function renderContent(): ReactElement {
    if (content.kind === 'grid') return renderGrid(content);
    return content.kind === 'list'
      ? renderList(content)
      : renderMessage(content, colors.text, colors.mutedText);
  }

  const headerWidth = content.kind === 'grid' ? width(GRID_WIDTH) : fillMaxWidth();
  const header = (
    <Row verticalAlignment="center" modifiers={[headerWidth, height(ROW_HEIGHT), padding(10, 0, 10, 0)]}>
      {renderText(frame.title, { size: 13, color: colors.text, isBold: true })}
      <Box contentAlignment="centerEnd" modifiers={[fillMaxWidth(), padding(12, 0, 0, 0)]}>
        {renderText(frame.caption, { size: 11, color: colors.mutedText })}
      </Box>
    </Row>
  );
  return renderCard(colors.surface, frame.url, [header, renderContent()]);
}
