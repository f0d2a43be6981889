import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { flag, narrowRaft, raft } from '../../assets/art/sky-drop';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { getTickSpacing, getValueX } from './layout';
import { listTickValues, type NumberLine } from './model';

const MIN_RAFT_SPACING = 12;
const WIDE_RAFT_SPACING = 24;
const MAX_RAFT_WIDTH = 40;
const AXIS = { height: 20, y: 14 };
/** A label closer than this to a flagged value's label would overlap it. */
const LABEL_CLEARANCE = 30;

interface RaftLineProps {
  line: NumberLine;
  flaggedValues: number[];
  y: number;
}

/** The number line: a rope with a tick for each value, carried by rafts. */
export function RaftLine({ line, flaggedValues, y }: RaftLineProps): ReactNode {
  const tickValues = listTickValues(line);
  const spacing = getTickSpacing(line);
  const isDense = spacing < MIN_RAFT_SPACING;
  const raftWidth = isDense ? MAX_RAFT_WIDTH : spacing * 0.82;
  const tickPath = tickValues
    .map((value) => `M${getValueX(line, value)} ${AXIS.y + 3}v${isDense && value % 5 !== 0 ? -9 : -15}`)
    .join('');
  const unobstructedLabels = line.labelledValues.filter((value) =>
    flaggedValues.every(
      (flagged) => Math.abs(getValueX(line, flagged) - getValueX(line, value)) >= LABEL_CLEARANCE,
    ),
  );

  return (
    <>
      <Box
        frame={{ x: 0, y: y - AXIS.y, width: SCENE_WIDTH, height: AXIS.height }}
        label={`Number line from ${line.min} to ${line.max} with ${tickValues.length} marks`}
      >
        <Svg width={SCENE_WIDTH} height={AXIS.height}>
          <Path
            d={`M0 ${AXIS.y}H${SCENE_WIDTH}${tickPath}`}
            stroke="#4A2B12"
            strokeWidth={isDense ? 2 : 3}
            strokeLinecap="round"
          />
        </Svg>
      </Box>
      {(isDense ? line.labelledValues : tickValues).map((value, index) => (
        <Picture
          key={index}
          source={isDense || spacing >= WIDE_RAFT_SPACING ? raft : narrowRaft}
          contentFit="fill"
          style={getFrameStyle({
            x: getValueX(line, value) - raftWidth / 2,
            y: y + 1,
            width: raftWidth,
            height: 26,
          })}
        />
      ))}
      {flaggedValues.map((value, index) => (
        <Picture
          key={index}
          source={flag}
          style={getFrameStyle({ x: getValueX(line, value) - 3, y: y - 46, width: 28, height: 48 })}
        />
      ))}
      {[...unobstructedLabels, ...flaggedValues].map((value) => {
        const width = Math.max(30, 5 + 11 * String(value).length);
        return (
          <Box
            key={value}
            frame={{ x: getValueX(line, value) - width / 2, y: y + 28, width, height: 28 }}
            style={[styles.label, flaggedValues.includes(value) && styles.flaggedLabel]}
          >
            <SceneText size={value < 100 ? 20 : 18}>{value}</SceneText>
          </Box>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  label: { borderRadius: radii.small, backgroundColor: palette.white },
  flaggedLabel: { backgroundColor: palette.gold },
});
