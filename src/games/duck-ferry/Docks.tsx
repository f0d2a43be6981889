import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { evenDock, oddDock } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { palette } from '../../styles/theme';
import { SceneButton } from '../kit/SceneButton';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { TapTarget } from '../kit/TapTarget';
import { getDockFrame, type RiverLayout } from './layout';
import { PARITIES } from './model';
import type { Sorting } from './useSorting';

const DOCKS = { odd: { name: 'Odd', source: oddDock }, even: { name: 'Even', source: evenDock } };

export function Docks({ river, sorting }: { river: RiverLayout; sorting: Sorting }): ReactNode {
  const { phase } = useSceneState();
  const sendToDock = useLatestCallback(sorting.sendToDock);
  const undoLastDock = useLatestCallback(sorting.undoLastDock);
  const canUndo = phase === 'asking' && sorting.shownIndex > 0;
  return (
    <>
      {PARITIES.map((parity) => (
        <TapTarget
          key={parity}
          label={`${DOCKS[parity].name} dock`}
          soundEffect={null}
          frame={getDockFrame(river, parity)}
          onPress={() => sendToDock(parity)}
        >
          <Picture source={DOCKS[parity].source} style={StyleSheet.absoluteFill} />
          <SceneText font="heading" size={26} color={palette.white} style={styles.name}>
            {DOCKS[parity].name}
          </SceneText>
        </TapTarget>
      ))}
      {canUndo && (
        <SceneButton
          label="Call the last one back"
          icon="arrow-undo"
          variant="neutral"
          isLabelHidden
          soundEffect="undo"
          frame={river.undoButton}
          onPress={undoLastDock}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ name: { marginLeft: 42, marginBottom: 8 } });
