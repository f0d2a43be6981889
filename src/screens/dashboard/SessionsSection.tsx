import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { formatLocalDate } from '../../engine/dates';
import type { Session } from '../../engine/model';
import { spacing, useTheme } from '../../styles/theme';
import { describeActivity, formatDay, formatMinutes } from './reportText';

function SessionRow({ session, today }: { session: Session; today: string }): ReactNode {
  const theme = useTheme();
  const day = formatDay(formatLocalDate(session.startedAt), today);
  // A session that was closed after a crash can have answers but no recorded play time.
  const minutes = formatMinutes(Math.max(1, session.activeSeconds));
  return (
    <View accessible role="listitem" style={[styles.row, { borderColor: theme.border }]}>
      <View style={styles.text}>
        <AppText variant="label">{describeActivity(session)}</AppText>
        <AppText variant="caption">{`${day} · ${minutes} min`}</AppText>
      </View>
      <AppText
        variant="label"
        color={theme.primaryText}
      >{`${session.correctCount} of ${session.itemCount}`}</AppText>
    </View>
  );
}

export function SessionsSection({ sessions, today }: { sessions: Session[]; today: string }): ReactNode {
  return (
    <Section title="Recent sessions">
      {sessions.length === 0 ? (
        <AppText variant="caption">None yet. Start with “Play next” at the top of the Map.</AppText>
      ) : (
        <View role="list">
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} today={today} />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1 },
});
