import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { MAX_TITLE_FONT_SCALE } from '../../components/textScale';
import type { UnreadableReason } from '../../services/storage/records';
import { unreadableRecordsAcknowledged } from '../../store/familySlice';
import { restoreFamily } from '../../store/familyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const EXPLANATIONS: Record<UnreadableReason, string> = {
  corrupt: 'Some saved progress on this device is damaged.',
  'newer-version': 'Some progress was saved by a newer Numberpaw. Update the app to open it.',
  'read-failed':
    'This device could not read some saved progress. Trying again, or restarting the device, often helps.',
};

export function StorageProblemScreen({ reason }: { reason: UnreadableReason }): ReactNode {
  const dispatch = useAppDispatch();
  const canContinue = useAppSelector(({ family }) => family.loadStatus === 'ready');
  const footer = (
    <>
      <Button label="Try again" icon="refresh" onPress={() => void dispatch(restoreFamily())} />
      {canContinue && (
        <Button
          label="Go on without it"
          variant="neutral"
          onPress={() => dispatch(unreadableRecordsAcknowledged())}
        />
      )}
    </>
  );
  return (
    <Page isCentered footer={footer}>
      <Card style={styles.card}>
        <Pet appearance={{ petId: 'fox' }} width={130} mood="thinking" />
        <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} isCentered>
          Please ask a grown-up
        </AppText>
        <AppText isCentered>{EXPLANATIONS[reason]}</AppText>
        <AppText variant="caption" isCentered>
          Nothing was erased. Numberpaw keeps it safe and tries to open it each time it starts.
        </AppText>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
