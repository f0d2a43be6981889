import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A card that starts with a heading. */
export function Section({ title, caption, children }: SectionProps): ReactNode {
  return (
    <Card role="region" aria-label={title}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { gap: 2 } });
