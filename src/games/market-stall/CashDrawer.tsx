import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getElement } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { Draggable } from '../kit/Draggable';
import { getCenter } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { DENOMINATION_NAMES, isCoin, type Denomination } from '../kit/money/denominations';
import { MoneyPiece } from '../kit/money/MoneyPiece';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { getDrawerFrame, getCounterFrame, listCompartmentFrames, MAX_QUARTER_DIAMETER } from './layout';

const BILL_HEIGHT = 51;

interface CashDrawerProps {
  denominations: Denomination[];
  isValueShown: boolean;
  /** Returns false when the counter has no room. */
  onTake(piece: Denomination): boolean;
}

/** One compartment per denomination: tap its piece, or slide it up onto the counter. */
export function CashDrawer({ denominations, isValueShown, onTake }: CashDrawerProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const drawerFrame = getDrawerFrame(sceneHeight);
  const frames = listCompartmentFrames(denominations, drawerFrame);
  const hasRoomForNames = denominations.every(isCoin);
  const quarterDiameter = hasRoomForNames ? MAX_QUARTER_DIAMETER : 57;
  return (
    <>
      {denominations.map((denomination, index) => {
        const frame = getElement(frames, index);
        const name = DENOMINATION_NAMES[denomination];
        return (
          <Fragment key={denomination}>
            <Box frame={frame} style={styles.compartment}>
              {hasRoomForNames && (
                <SceneText aria-hidden font="heading" size={14} color={palette.cream}>
                  {name}
                </SceneText>
              )}
            </Box>
            <Draggable
              label={`Add a ${name}`}
              frame={frame}
              style={hasRoomForNames && styles.aboveName}
              onTap={() => onTake(denomination)}
              onDrop={({ y }) => y > 0 && y < drawerFrame.y && onTake(denomination)}
            >
              <MoneyPiece
                denomination={denomination}
                quarterDiameter={isCoin(denomination) ? quarterDiameter : BILL_HEIGHT}
                isValueShown={isValueShown}
              />
            </Draggable>
          </Fragment>
        );
      })}
      <GuideHand
        controlId="market-stall/add"
        from={getCenter(getElement(frames, -1))}
        to={getCenter(getCounterFrame(sceneHeight))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  aboveName: { paddingBottom: 24 },
  compartment: {
    justifyContent: 'flex-end',
    paddingBottom: 6,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: '#5CC4BE',
    backgroundColor: '#0E3B40',
  },
});
