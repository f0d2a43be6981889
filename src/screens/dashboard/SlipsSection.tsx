import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import type { SlipPattern } from '../../engine/slipPatterns';
import { SlipCard } from './SlipCard';

/** Starts with the first pattern only, so that a parent leaves with one activity. */
export function SlipsSection({ patterns }: { patterns: SlipPattern[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePatterns = isExpanded ? patterns : patterns.slice(0, 1);
  const hiddenCount = patterns.length - visiblePatterns.length;
  return (
    <Section title="What we noticed">
      {patterns.length === 0 && (
        <AppText variant="caption">
          No repeated mistakes lately. If one comes up three times, you will see it here with a two-minute way
          to help.
        </AppText>
      )}
      {visiblePatterns.map((pattern) => (
        <SlipCard key={`${pattern.skillId}/${pattern.latestSlip.slipId}`} pattern={pattern} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="neutral"
          isCompact
          soundEffect={null}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
