import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hundredsHills, tensHills } from '../../assets/art/snowball-hills';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { TapTarget } from '../kit/TapTarget';
import { getValleyFrame, getValueX, HILL_ART, HILL_HEIGHT } from './layout';
import { listValleys, UNIT_NAMES, type HillRange, type RoundingUnit, type Valley } from './model';

const HILL_SOURCES: Record<RoundingUnit, number> = { 10: tensHills, 100: hundredsHills };

interface HillsProps {
  range: HillRange;
  floorY: number;
  areCrestsLabelled: boolean;
  highlightedValues: number[];
  onSelect(valley: Valley): void;
}

/** One range of hills over its number line. Each valley is a control with a signpost. */
export function Hills({
  range,
  floorY,
  areCrestsLabelled,
  highlightedValues,
  onSelect,
}: HillsProps): ReactNode {
  const valleys = listValleys(range);
  const artTop = floorY - HILL_HEIGHT - HILL_ART.headroom;
  const crestValues = areCrestsLabelled ? valleys.slice(1).map(({ value }) => value - range.unit / 2) : [];
  const artFrame = {
    x: (SCENE_WIDTH - HILL_ART.width) / 2,
    y: artTop,
    width: HILL_ART.width,
    height: floorY + HILL_ART.depth - artTop,
  };
  return (
    <>
      <Picture source={HILL_SOURCES[range.unit]} contentFit="fill" style={getFrameStyle(artFrame)} />
      {crestValues.map((value, index) => (
        <Box
          key={index}
          label={`Hilltop ${value}`}
          frame={createCenteredFrame({ x: getValueX(range, value), y: floorY - 20 }, 44, 22)}
        >
          <SceneText size={value < 100 ? 20 : 17} color="#2B4C8C">
            {value}
          </SceneText>
        </Box>
      ))}
      {valleys.map((valley, index) => (
        <TapTarget
          key={index}
          label={`Valley ${valley.value} of the ${UNIT_NAMES[range.unit]}s`}
          frame={getValleyFrame(range, valley.value, floorY)}
          soundEffect={null}
          style={styles.valley}
          onPress={() => onSelect(valley)}
        >
          <View style={[styles.signpost, highlightedValues.includes(valley.value) && styles.highlighted]}>
            <SceneText size={25}>{valley.value}</SceneText>
          </View>
        </TapTarget>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // Raised above the art of the range in front, which overlaps the signposts.
  valley: { justifyContent: 'flex-end', zIndex: 1 },
  signpost: {
    minWidth: 58,
    paddingHorizontal: 6,
    borderRadius: radii.small,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: '#8A5426',
    backgroundColor: '#FBE0B0',
  },
  highlighted: {
    borderColor: palette.accentEdge,
    backgroundColor: palette.gold,
    transform: [{ scale: 1.12 }],
  },
});
