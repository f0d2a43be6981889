import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ruler, stick, tape } from '../../assets/art/bridge-builder';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { SCENE_WIDTH } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import type { LengthData, LengthMove } from './model';
import { formatLength, UNITS, type Tool } from './tools';

const TOOL_PICTURES: Record<Tool['name'], number> = {
  Ruler: ruler,
  Yardstick: stick,
  'Meter stick': stick,
  'Measuring tape': tape,
};
const MARGIN = 6;

interface ToolRackProps {
  data: LengthData;
  move: LengthMove;
  onSelect(toolIndex: number): void;
}

/** The tools or units on offer, as rafts on the river. */
export function ToolRack({ data: { task, tools }, move, onSelect }: ToolRackProps): ReactNode {
  const top = useSceneLayout().sceneHeight - 228;
  const width = task === 'choose-tool' ? 112 : 150;
  const left = (SCENE_WIDTH - tools.length * (width + MARGIN) + MARGIN) / 2;

  const getCaption = ({ name, unit }: Tool, cutLength: number): string => {
    if (task === 'choose-tool') return name;
    if (task !== 'measure-twice') return UNITS[unit].plural;
    return cutLength > 0 ? formatLength(cutLength, unit) : `? ${UNITS[unit].plural}`;
  };

  return (
    <>
      {tools.map((tool, index) => {
        const isSelected = index === move.toolIndex;
        return (
          <TapTarget
            key={index}
            label={`Use ${task === 'choose-tool' ? `the ${tool.name.toLowerCase()}` : UNITS[tool.unit].plural}${isSelected ? ', picked' : ''}`}
            soundEffect="pop"
            frame={{ x: left + index * (width + MARGIN), y: top, width, height: 60 }}
            style={[styles.raft, isSelected && styles.selected]}
            onPress={() => onSelect(index)}
          >
            {task === 'choose-tool' && <Picture source={TOOL_PICTURES[tool.name]} style={styles.picture} />}
            <SceneText font="heading" size={task === 'choose-tool' ? 14 : 19}>
              {getCaption(tool, getElement(move.cutLengths, index))}
            </SceneText>
            {isSelected && (
              <View style={styles.badge}>
                <Icon name="paw" color={palette.ink} size={15} />
              </View>
            )}
          </TapTarget>
        );
      })}
      <GuideHand controlId="bridge-builder/tool" from={{ x: 70, y: top + 36 }} to={{ x: 290, y: top + 36 }} />
    </>
  );
}

const styles = StyleSheet.create({
  raft: {
    borderRadius: radii.medium,
    borderWidth: 3,
    borderBottomWidth: 6,
    borderColor: '#8A5426',
    backgroundColor: '#F3D9A8',
  },
  selected: { borderColor: palette.cyanEdge, backgroundColor: palette.white },
  picture: { width: 96, height: 28 },
  badge: {
    position: 'absolute',
    top: -9,
    right: -5,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: palette.gold,
  },
});
