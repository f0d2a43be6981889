import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { getPercentCorrect, WEEK_DAY_COUNT, type WeekReport } from '../../engine/progressReport';
import { MAX_CONTENT_WIDTH, palette, radii, spacing, useTheme } from '../../styles/theme';
import { formatMinutes, formatPercent } from './reportText';

const CHART_HEIGHT = 72;
const VALUE_LABEL_HEIGHT = 22;
const MAX_BAR_WIDTH = 44;
/** The page's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.medium;
/** Keeps a two-minute day from filling the chart. */
const MIN_AXIS_SECONDS = 10 * 60;

interface DayBarsProps {
  title: string;
  color: string;
  maxValue: number;
  bars: { date: string; value: number; text: string }[];
}

function DayBars({ title, color, maxValue, bars }: DayBarsProps): ReactNode {
  const theme = useTheme();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING;
  const columnWidth = width / WEEK_DAY_COUNT;
  const barWidth = Math.min(columnWidth - spacing.small, MAX_BAR_WIDTH);
  const barGap = columnWidth - barWidth;
  const description = bars.map(({ date, text }) => `${format(parseISO(date), 'EEEE')} ${text}`).join(', ');
  const data = bars.map(({ value, text }) => ({
    value,
    topLabelComponent: () => (
      <AppText
        variant="label"
        allowFontScaling={false}
        isCentered
        style={[styles.value, { width: columnWidth }]}
      >
        {text}
      </AppText>
    ),
  }));
  return (
    <View accessible role="img" aria-label={`${title}: ${description}`} style={styles.chart}>
      <AppText variant="label" color={theme.mutedText}>
        {title}
      </AppText>
      <View style={{ paddingHorizontal: barGap / 2 }}>
        <BarChart
          data={data}
          width={width - barGap}
          height={CHART_HEIGHT}
          maxValue={maxValue}
          noOfSections={1}
          frontColor={color}
          barWidth={barWidth}
          barBorderTopLeftRadius={radii.small}
          barBorderTopRightRadius={radii.small}
          spacing={barGap}
          initialSpacing={0}
          endSpacing={0}
          xAxisColor={theme.border}
          xAxisLabelsHeight={0}
          yAxisExtraHeight={VALUE_LABEL_HEIGHT}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      </View>
      <View style={styles.dayLabels}>
        {bars.map(({ date }, index) => (
          <AppText key={date} variant="caption" allowFontScaling={false} isCentered style={styles.dayLabel}>
            {index === bars.length - 1 ? 'Today' : format(parseISO(date), 'EEE')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function WeekChart({ week: { days, activeDayCount } }: { week: WeekReport }): ReactNode {
  const theme = useTheme();
  if (activeDayCount === 0) {
    return (
      <Section title="Day by day">
        <AppText variant="caption">
          Nothing to chart for the last 7 days. A round or two a day is plenty.
        </AppText>
      </Section>
    );
  }
  return (
    <Section title="Day by day" caption="Minutes include games, tricks and videos.">
      <DayBars
        title="Minutes played"
        color={theme.primary}
        maxValue={Math.max(MIN_AXIS_SECONDS, ...days.map((day) => day.activeSeconds))}
        bars={days.map(({ date, activeSeconds }) => ({
          date,
          value: activeSeconds,
          text: formatMinutes(activeSeconds),
        }))}
      />
      <DayBars
        title="Right on the first try"
        color={palette.right}
        maxValue={100}
        bars={days.map(({ date, correctCount, answerCount }) => ({
          date,
          value: getPercentCorrect(correctCount, answerCount) ?? 0,
          text: formatPercent(correctCount, answerCount),
        }))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.small, pointerEvents: 'none' },
  value: { fontSize: 14 },
  dayLabels: { flexDirection: 'row' },
  dayLabel: { flex: 1, fontSize: 13 },
});
