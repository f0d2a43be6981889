import { formatCount } from '../../engine/words';

export const UNITS = {
  inch: {
    plural: 'inches',
    symbol: 'in',
    centimeters: 2.54,
    benchmark: 'An inch is about as wide as a quarter coin.',
  },
  foot: {
    plural: 'feet',
    symbol: 'ft',
    centimeters: 30.48,
    benchmark: "A foot is about as long as a grown-up's shoe.",
  },
  yard: {
    plural: 'yards',
    symbol: 'yd',
    centimeters: 91.44,
    benchmark: 'A yard is about as wide as a door.',
  },
  centimeter: {
    plural: 'centimeters',
    symbol: 'cm',
    centimeters: 1,
    benchmark: 'A centimeter is about as wide as your finger.',
  },
  meter: { plural: 'meters', symbol: 'm', centimeters: 100, benchmark: 'A meter is about one giant step.' },
} as const;

export type Unit = keyof typeof UNITS;

export interface Tool {
  name: 'Ruler' | 'Yardstick' | 'Meter stick' | 'Measuring tape';
  unit: Unit;
  /** Units between neighbouring marks. */
  step: number;
  intervalCount: number;
}

export const INCH_RULER: Tool = { name: 'Ruler', unit: 'inch', step: 1, intervalCount: 12 };
export const CENTIMETER_RULER: Tool = { name: 'Ruler', unit: 'centimeter', step: 1, intervalCount: 20 };
export const YARDSTICK: Tool = { name: 'Yardstick', unit: 'foot', step: 1, intervalCount: 3 };
export const METER_STICK: Tool = { name: 'Meter stick', unit: 'centimeter', step: 10, intervalCount: 10 };
export const FOOT_TAPE: Tool = { name: 'Measuring tape', unit: 'foot', step: 1, intervalCount: 25 };
export const YARD_TAPE: Tool = { name: 'Measuring tape', unit: 'yard', step: 1, intervalCount: 25 };
export const METER_TAPE: Tool = { name: 'Measuring tape', unit: 'meter', step: 1, intervalCount: 25 };

export function convertLength(length: number, from: Unit, to: Unit): number {
  return length * (UNITS[from].centimeters / UNITS[to].centimeters);
}

export function formatLength(length: number, unit: Unit): string {
  return formatCount(length, unit, UNITS[unit].plural);
}
