import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Box } from './Box';
import { Draggable } from './Draggable';
import type { Frame, Point } from './geometry';
import { Tween, type Pose } from './Tween';

interface GlidingDraggableProps {
  label: string;
  frame: Frame;
  pose?: Partial<Omit<Pose, 'x' | 'y'>>;
  onTap(): void;
  onDrop(point: Point): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A Draggable whose artwork glides to each new `frame`. The touch area moves at once, so it is never a moving target. */
export function GlidingDraggable({
  frame,
  pose,
  onDrop,
  style,
  children,
  ...props
}: GlidingDraggableProps): ReactNode {
  // The drag offset springs to zero while the Tween moves, so the glide starts where the piece was released.
  const handleDrop = (point: Point): boolean => {
    onDrop(point);
    return false;
  };
  return (
    <Draggable frame={frame} onDrop={handleDrop} {...props}>
      <Box frame={{ ...frame, x: -frame.x, y: -frame.y }}>
        <Tween frame={frame} easing="decelerate" style={style} {...pose}>
          {children}
        </Tween>
      </Box>
    </Draggable>
  );
}
