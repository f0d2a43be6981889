import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lock as lockPicture } from '../../assets/art/common';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Picture } from '../../components/Picture';
import { TextField } from '../../components/TextField';
import { MAX_TITLE_FONT_SCALE } from '../../components/textScale';
import { useAnnouncement } from '../../components/useAnnouncement';
import { judgeGateInput, MAX_FAILED_COUNT, pickGateQuestion } from '../../engine/parentGate';
import { createRandom } from '../../engine/random';
import { formatCount } from '../../engine/words';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles/theme';
import { useGateLock } from './useGateLock';

const TITLE = 'For grown-ups';
const LOCK_MESSAGE = 'Locked after three wrong answers';

function LockNotice({ seconds }: { seconds: number }): ReactNode {
  useAnnouncement(LOCK_MESSAGE);
  return (
    <Card style={[styles.card, styles.notice]}>
      <Picture source={lockPicture} size={88} />
      <AppText variant="heading" role="alert" isCentered>
        {LOCK_MESSAGE}
      </AppText>
      <AppText role="timer" isCentered>{`Try again in ${formatCount(seconds, 'second')}.`}</AppText>
    </Card>
  );
}

interface GateScreenProps {
  onPass(): void;
  onBack(): void;
}

export function GateScreen({ onPass, onBack }: GateScreenProps): ReactNode {
  const { createSeed } = useServices();
  const gateLock = useGateLock();
  const [question, setQuestion] = useState(() => pickGateQuestion(createRandom(createSeed())));
  const [input, setInput] = useState('');
  const [error, setError] = useState<string | null>(null);

  if (!gateLock || gateLock.lockedSeconds > 0) {
    return (
      <Page title={TITLE} onBack={onBack} isCentered>
        {gateLock && <LockNotice seconds={gateLock.lockedSeconds} />}
      </Page>
    );
  }

  const submitInput = (): void => {
    const verdict = judgeGateInput(question, input);
    if (verdict === 'incomplete') {
      setError('Type the answer as a number.');
    } else if (verdict === 'right') {
      gateLock.resetLock();
      onPass();
    } else {
      const remainingCount = MAX_FAILED_COUNT - gateLock.failedCount - 1;
      const message = `Not quite. New question, ${formatCount(remainingCount, 'try', 'tries')} left.`;
      gateLock.recordFailure();
      setQuestion(pickGateQuestion(createRandom(createSeed()), question));
      setInput('');
      setError(remainingCount > 0 ? message : null);
    }
  };

  return (
    <Page title={TITLE} onBack={onBack} isCentered>
      {/* The question, field and button come first, so that all three fit above a small phone's keyboard. */}
      <Card style={styles.card}>
        <AppText
          variant="number"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          isCentered
          style={styles.question}
        >
          {`${question.left} × ${question.right} = ?`}
        </AppText>
        <TextField
          label="Answer"
          value={input}
          error={error}
          inputMode="numeric"
          autoFocus
          submitBehavior="submit"
          onChangeText={setInput}
          onSubmitEditing={submitInput}
        />
        <Button label="Continue" variant="accent" soundEffect={null} onPress={submitInput} />
      </Card>
      <View style={styles.explanation}>
        <Picture source={lockPicture} size={40} />
        <AppText style={styles.explanationText}>The right answer opens progress and settings.</AppText>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  notice: { alignItems: 'center', paddingVertical: 2 * spacing.medium },
  explanation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: spacing.medium,
  },
  explanationText: { flexShrink: 1 },
  question: { fontSize: 40, lineHeight: 56 },
});
