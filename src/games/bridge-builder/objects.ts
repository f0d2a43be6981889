import {
  CENTIMETER_RULER,
  FOOT_TAPE,
  INCH_RULER,
  METER_STICK,
  METER_TAPE,
  YARDSTICK,
  type Tool,
} from './tools';

export type ObjectName =
  | 'crayon'
  | 'pencil'
  | 'paper clip'
  | 'key'
  | 'spoon'
  | 'skateboard'
  | 'guitar'
  | 'bed'
  | 'car'
  | 'canoe'
  | 'bus';

export interface FamiliarObject {
  name: ObjectName;
  /** The most suitable tool. The lengths are real ones, in its unit. */
  tool: Tool;
  minLength: number;
  typicalLength: number;
  maxLength: number;
}

const OBJECT_ROWS: [ObjectName, Tool, number, number, number][] = [
  ['crayon', INCH_RULER, 3, 4, 4],
  ['pencil', INCH_RULER, 5, 7, 8],
  ['spoon', INCH_RULER, 5, 6, 8],
  ['crayon', CENTIMETER_RULER, 7, 9, 9],
  ['paper clip', CENTIMETER_RULER, 3, 3, 5],
  ['key', CENTIMETER_RULER, 5, 6, 7],
  ['guitar', YARDSTICK, 3, 3, 3],
  ['skateboard', YARDSTICK, 2, 3, 3],
  ['skateboard', METER_STICK, 60, 80, 80],
  ['guitar', METER_STICK, 80, 90, 90],
  ['bed', FOOT_TAPE, 6, 6, 7],
  ['car', FOOT_TAPE, 12, 13, 13],
  ['bed', METER_TAPE, 2, 2, 2],
  ['car', METER_TAPE, 4, 4, 5],
  ['canoe', METER_TAPE, 4, 5, 6],
  ['bus', METER_TAPE, 9, 11, 13],
];

export const FAMILIAR_OBJECTS: FamiliarObject[] = OBJECT_ROWS.map(
  ([name, tool, minLength, typicalLength, maxLength]) => ({
    name,
    tool,
    minLength,
    typicalLength,
    maxLength,
  }),
);
