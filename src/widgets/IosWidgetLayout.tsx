import {
  Capsule,
  Circle,
  HStack,
  Link,
  Rectangle,
  Spacer,
  Text,
  UnevenRoundedRectangle,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  containerBackground,
  contentShape,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  opacity,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type {
  WidgetDay,
  WidgetEventSegment,
  WidgetFrame,
  WidgetGrid,
  WidgetList,
  WidgetPalettes,
  WidgetSegment,
  WidgetWeek,
} from '@/domain/widgets/widgetSnapshot';

export type IosWidgetEntry = WidgetFrame & { palettes: WidgetPalettes };

type Modifier = ReturnType<typeof frame>;

/**
 * Draws all three widgets. The directive turns this function into source text that runs alone in the widget
 * extension, so it can use only its own declarations and the @expo/ui exports, under their exported names.
 */
export function IosWidgetLayout(
  props: { entryJson?: string } | undefined,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const CHARACTER_WIDTH = 6.8;
  const MIN_DAY_WIDTH = 40;
  const DAY_LABEL_SIZE = 16;
  const LINE_HEIGHT = 11;
  const ROW_HEIGHT = 20;
  const BAR_RADIUS = 3;
  const equalWidth = frame({ minWidth: 0, maxWidth: Infinity });
  const equalWidthLeading = frame({ minWidth: 0, maxWidth: Infinity, alignment: 'leading' });
  const fillSize = frame({ maxWidth: Infinity, maxHeight: Infinity });

  function styleText(
    size: number,
    color: string,
    weight: 'regular' | 'medium' | 'semibold' = 'medium',
  ): Modifier[] {
    return [font({ size, weight }), foregroundStyle(color), lineLimit(1)];
  }

  if (!props?.entryJson) {
    return (
      <VStack
        spacing={2}
        modifiers={[fillSize, containerBackground({ type: 'material', material: 'regular' }, 'widget')]}
      >
        <Text modifiers={styleText(15, 'primary', 'semibold')}>Open Hourworth to start</Text>
        <Text modifiers={styleText(12, 'secondary', 'regular')}>Your events will appear here.</Text>
      </VStack>
    );
  }

  const entry: IosWidgetEntry = JSON.parse(props.entryJson);
  const colors = entry.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  // A tinted home screen gives every view one color, so text shows on a fill only if the fill is translucent.
  const fillOpacity = opacity((environment.widgetRenderingMode ?? 'fullColor') === 'fullColor' ? 1 : 0.3);

  function renderStripe(color: string, width: number, height: number): ReactElement {
    return (
      <Capsule
        modifiers={[foregroundStyle(colors.events[color]?.solid ?? color), frame({ width, height })]}
      />
    );
  }

  function renderList(list: WidgetList): ReactElement {
    const timeFrame = frame({ width: list.timeLabelLength * CHARACTER_WIDTH + 6, alignment: 'leading' });
    return (
      <VStack
        spacing={0}
        modifiers={[padding({ horizontal: 9 }), frame({ maxHeight: Infinity, alignment: 'top' })]}
      >
        {list.rows.map((row, index) => (
          <Link key={index} destination={row.url}>
            <HStack
              spacing={7}
              modifiers={[
                frame({ minHeight: ROW_HEIGHT, maxHeight: ROW_HEIGHT + 6 }),
                contentShape(shapes.rectangle()),
              ]}
            >
              {renderStripe(row.color, 3, 14)}
              <Text
                modifiers={styleText(12, colors.mutedText, 'regular').concat(
                  minimumScaleFactor(0.7),
                  timeFrame,
                )}
              >
                {row.timeLabel}
              </Text>
              <Text modifiers={styleText(13, colors.text).concat(equalWidthLeading)}>{row.title}</Text>
              <Text
                modifiers={styleText(12, colors.cost, 'semibold').concat(
                  monospacedDigit(),
                  layoutPriority(1),
                )}
              >
                {row.costLabel}
              </Text>
            </HStack>
          </Link>
        ))}
      </VStack>
    );
  }

  function renderDay(day: WidgetDay): ReactElement {
    const isToday = day.date === entry.today;
    const labelColor = day.isMuted ? colors.mutedText : colors.text;
    const cellFrame = frame({ minWidth: 0, maxWidth: Infinity, maxHeight: Infinity, alignment: 'top' });
    return (
      <Link key={day.date} destination={day.url} modifiers={[accessibilityLabel(day.accessibilityLabel)]}>
        <ZStack modifiers={[frame({ height: DAY_LABEL_SIZE }), cellFrame, contentShape(shapes.rectangle())]}>
          {isToday && <Circle modifiers={[foregroundStyle(colors.accent), fillOpacity]} />}
          <Text
            modifiers={styleText(
              10,
              isToday ? colors.onAccent : labelColor,
              day.isMuted ? 'regular' : 'semibold',
            )}
          >
            {day.label}
          </Text>
          <Text
            modifiers={styleText(7, colors.mutedText).concat(
              frame({ maxWidth: Infinity, alignment: 'trailing' }),
            )}
          >
            {day.overflowLabel}
          </Text>
        </ZStack>
      </Link>
    );
  }

  function renderBarPiece(bar: WidgetEventSegment, dayIndex: number): ReactElement {
    const leadingRadius = dayIndex === 0 ? BAR_RADIUS : 0;
    const trailingRadius = dayIndex === bar.dayCount - 1 ? BAR_RADIUS : 0;
    const inset = padding({ trailing: trailingRadius > 0 ? 2 : 0 });
    return (
      <UnevenRoundedRectangle
        topLeadingRadius={leadingRadius}
        bottomLeadingRadius={leadingRadius}
        topTrailingRadius={trailingRadius}
        bottomTrailingRadius={trailingRadius}
        modifiers={[
          foregroundStyle(colors.events[bar.color]?.solid ?? bar.color),
          fillOpacity,
          inset,
          equalWidth,
        ]}
      />
    );
  }

  function renderTitle(segment: WidgetEventSegment): ReactElement {
    if (segment.kind === 'stripe') {
      return (
        <HStack spacing={2} modifiers={[equalWidthLeading]}>
          {renderStripe(segment.color, 2, LINE_HEIGHT - 1)}
          <Text modifiers={styleText(9, colors.text)}>{segment.title}</Text>
        </HStack>
      );
    }
    // The negative inset lets the title run from the bar's first cell into the cells of its other days.
    const titleInset = padding({ leading: 3, trailing: 3 - (segment.dayCount - 1) * MIN_DAY_WIDTH });
    const textStyle = styleText(9, colors.events[segment.color]?.onSolid ?? colors.text, 'semibold');
    return (
      <Text modifiers={textStyle.concat(equalWidthLeading, titleInset, equalWidth)}>{segment.title}</Text>
    );
  }

  /** A stack divides its width equally and has no weights, so a line is seven cells in each of two layers. */
  function renderLine(segments: WidgetSegment[]): ReactElement {
    const emptyCell = <Spacer minLength={0} modifiers={[equalWidth]} />;
    const cells = segments.flatMap((segment) =>
      Array.from({ length: segment.dayCount }, (_, dayIndex) => ({ segment, dayIndex })),
    );
    return (
      <ZStack modifiers={[frame({ height: LINE_HEIGHT })]}>
        <HStack spacing={0}>
          {cells.map(({ segment, dayIndex }) =>
            segment.kind === 'bar' ? renderBarPiece(segment, dayIndex) : emptyCell,
          )}
        </HStack>
        <HStack spacing={0}>
          {cells.map(({ segment, dayIndex }) =>
            segment.kind !== 'gap' && dayIndex === 0 ? renderTitle(segment) : emptyCell,
          )}
        </HStack>
      </ZStack>
    );
  }

  function renderWeek(week: WidgetWeek): ReactElement {
    return (
      <VStack spacing={1}>
        <Rectangle modifiers={[foregroundStyle(colors.gridLine), fillOpacity, frame({ height: 0.5 })]} />
        <ZStack alignment="top">
          <VStack spacing={1} modifiers={[padding({ top: DAY_LABEL_SIZE + 1 }), accessibilityHidden()]}>
            {week.lines.map(renderLine)}
          </VStack>
          <HStack spacing={0}>{week.days.map(renderDay)}</HStack>
        </ZStack>
      </VStack>
    );
  }

  function renderGrid(grid: WidgetGrid): ReactElement {
    return (
      <VStack spacing={1}>
        <HStack spacing={0} modifiers={[accessibilityHidden()]}>
          {grid.weekdayLabels.map((label) => (
            <Text key={label} modifiers={styleText(9, colors.mutedText).concat(equalWidth)}>
              {label}
            </Text>
          ))}
        </HStack>
        {grid.weeks.map(renderWeek)}
      </VStack>
    );
  }

  const { content } = entry;
  const inset = padding({ top: 11, bottom: 8, horizontal: 6 });
  return (
    <VStack
      spacing={3}
      modifiers={[inset, fillSize, containerBackground(colors.surface, 'widget'), widgetURL(entry.url)]}
    >
      <HStack spacing={12} modifiers={[padding({ horizontal: 9 })]}>
        <Text modifiers={styleText(13, colors.text, 'semibold').concat(layoutPriority(1))}>
          {entry.title}
        </Text>
        <Spacer minLength={0} />
        <Text modifiers={styleText(11, colors.mutedText, 'regular')}>{entry.caption}</Text>
      </HStack>
      {content.kind === 'grid' && renderGrid(content)}
      {content.kind === 'list' && renderList(content)}
      {content.kind === 'message' && (
        <VStack spacing={2} modifiers={[padding({ bottom: 12 }), fillSize]}>
          <Text modifiers={styleText(15, colors.text, 'semibold')}>{content.heading}</Text>
          <Text modifiers={styleText(12, colors.mutedText, 'regular')}>{content.body}</Text>
        </VStack>
      )}
    </VStack>
  );
}
