import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ActiveDay } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

import { Legend } from './legend';

const height = 188;
/** Half a label's line, so that each label stands level with its rule. */
const margin = 8;

/** The top of an axis whose middle is a round number too. */
function ceilingOf(highest: number) {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(highest)));
  return Math.max(1, Math.ceil(highest / step)) * step;
}

function Plot({ days, width, top, marked }: { days: ActiveDay[]; width: number; top: number; marked: number }) {
  const colors = useColors();
  const slot = (width - 2 * margin) / days.length;
  const x = (index: number) => margin + (index + 0.5) * slot;
  const y = (members: number) => margin + (1 - members / top) * (height - 2 * margin);
  const line = `M${days.map(({ week }, index) => `${x(index)} ${y(week)}`).join('L')}`;
  const bars = days.map(({ day }, index) => `M${x(index)} ${y(0)}V${y(day)}`).join('');
  return (
    <Svg width={width} height={height}>
      <Path d={[0, top / 2, top].map((level) => `M0 ${y(level)}H${width}`).join('')} stroke={colors.line} />
      <Path d={`${line}V${y(0)}H${x(0)}z`} fill={colors.accent} opacity={0.07} />
      <Path d={bars} stroke={colors.accent} strokeWidth={slot * 0.6} opacity={0.4} />
      <Path
        d={line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path d={`M${x(marked)} ${y(0)}V${y(top)}`} stroke={colors.outline} strokeDasharray="2 4" />
      <Circle
        cx={x(marked)}
        cy={y(days[marked]?.week ?? 0)}
        r={5}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** Each day's members as bars, under a line for the seven days up to it. Pointing at a day reads it out. */
export function ActivityChart({ days }: { days: ActiveDay[] }) {
  const { t, format, isRtl } = useI18n();
  const [width, setWidth] = useState(0);
  const [marked, setMarked] = useState(days.length - 1);
  const [first, middle, last, shown] = [days[0], days[days.length >> 1], days.at(-1), days[marked]];
  if (!first || !middle || !last || !shown) return null;
  const highest = Math.max(...days.map(({ week }) => week));
  const top = ceilingOf(highest);

  function markAt(offset: number) {
    const share = ((isRtl ? width - offset : offset) - margin) / (width - 2 * margin);
    setMarked(Math.min(days.length - 1, Math.max(0, Math.floor(share * days.length))));
  }
  const markTouched = (event: GestureResponderEvent) => markAt(event.nativeEvent.locationX);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-4">
        <Text variant="small" className="basis-full md:grow md:basis-auto">
          {format.date(shown.date)}
        </Text>
        <Legend mark="h-1 w-4 rounded-full bg-accent" label={t('dashboard.chart.week', { count: shown.week })} />
        <Legend mark="h-3 w-2.5 bg-accent opacity-40" label={t('dashboard.chart.day', { count: shown.day })} />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('dashboard.chart', { first: first.week, last: last.week, highest })}
        className="flex-row gap-2"
      >
        <View className="items-end justify-between" style={{ height }}>
          {[top, top / 2, 0].map((level) => (
            <Text key={level} variant="caption" tone="muted">
              {format.number(level)}
            </Text>
          ))}
        </View>
        <View className="flex-1 gap-2">
          <View
            style={{ height }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            onPointerMove={(event) => markAt(event.nativeEvent.offsetX)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={markTouched}
            onResponderMove={markTouched}
          >
            <View className="pointer-events-none absolute" style={{ transform: [{ scaleX: isRtl ? -1 : 1 }] }}>
              {width > 0 && <Plot days={days} width={width} top={top} marked={marked} />}
            </View>
          </View>
          <View className="flex-row justify-between">
            {[first, middle, last].map(({ date }) => (
              <Text key={date} variant="caption" tone="muted">
                {format.shortDate(date)}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}
