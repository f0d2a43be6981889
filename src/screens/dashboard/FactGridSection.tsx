import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { createFactGrid, FACT_FACTORS, type Fact, type FactStatus } from '../../engine/factGrid';
import type { FactResults } from '../../engine/model';
import { formatList } from '../../engine/words';
import { fonts, palette, radii, spacing, useTheme, type Theme } from '../../styles/theme';

const LEGEND: { status: FactStatus; label: string }[] = [
  { status: 'known', label: 'known' },
  { status: 'shaky', label: 'shaky' },
  { status: 'unseen', label: 'not met yet' },
];

type CellKind = FactStatus | 'header';

// Each status differs in shape or weight as well as in colour.
function getCellStyles(kind: CellKind, theme: Theme): { surface?: ViewStyle; text: TextStyle } {
  return {
    header: { text: { color: theme.text, fontFamily: fonts.heading, fontSize: 14 } },
    known: { surface: styles.known, text: styles.answeredText },
    shaky: { surface: styles.shaky, text: styles.answeredText },
    unseen: { surface: { backgroundColor: theme.page }, text: { color: theme.mutedText } },
  }[kind];
}

// `theme` is a prop, because useTheme would subscribe each of the 124 cells to the colour scheme.
function Cell({ kind, text, theme }: { kind: CellKind; text?: string | number; theme: Theme }): ReactNode {
  const cellStyles = getCellStyles(kind, theme);
  return (
    <View style={[styles.cell, cellStyles.surface]}>
      <Text allowFontScaling={false} style={[styles.cellText, cellStyles.text]}>
        {text}
      </Text>
    </View>
  );
}

export function FactGridSection({ factResults }: { factResults: FactResults }): ReactNode {
  const theme = useTheme();
  const rows = createFactGrid(factResults);
  const listFacts = (status: FactStatus): Fact[] => rows.flat().filter((fact) => fact.status === status);
  // No-break spaces keep each fact on one line.
  const shakyFacts = listFacts('shaky').map(({ left, right }) => `${left}\u00A0×\u00A0${right}`);
  return (
    <Section title="Times-table facts" caption="Fills in as your child plays Times Tables.">
      <View style={styles.legend}>
        {LEGEND.map(({ status, label }) => (
          <View key={status} style={styles.legendEntry}>
            <View style={styles.swatch}>
              <Cell kind={status} theme={theme} />
            </View>
            <AppText variant="caption">{`${listFacts(status).length} ${label}`}</AppText>
          </View>
        ))}
      </View>
      <View accessible role="img" aria-label="Grid of the facts from 1 × 1 to 10 × 10" style={styles.grid}>
        <View style={styles.row}>
          {['×', ...FACT_FACTORS].map((text) => (
            <Cell key={text} kind="header" text={text} theme={theme} />
          ))}
        </View>
        {rows.map((facts, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Cell kind="header" text={FACT_FACTORS[rowIndex]} theme={theme} />
            {facts.map(({ left, right, status }) => (
              <Cell key={right} kind={status} text={left * right} theme={theme} />
            ))}
          </View>
        ))}
      </View>
      {shakyFacts.length > 0 && <AppText>{`Worth practicing: ${formatList(shakyFacts)}.`}</AppText>}
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 16, height: 16 },
  grid: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: 2, paddingBottom: spacing.small },
  row: { flexDirection: 'row', gap: 2 },
  // Every cell has a border, because a flex item's border adds to its share of the row.
  cell: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  cellText: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  answeredText: { fontFamily: fonts.math, color: palette.ink },
  known: { backgroundColor: palette.right },
  shaky: { backgroundColor: palette.gold, borderColor: palette.accentEdge, borderRadius: radii.pill },
});
