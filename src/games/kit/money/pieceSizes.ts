import { DIME, NICKEL, PENNY, QUARTER, type Denomination } from './denominations';

const QUARTER_DIAMETER_MM = 24.26;
const COIN_DIAMETERS_MM: Partial<Record<Denomination, number>> = {
  [PENNY]: 19.05,
  [NICKEL]: 21.21,
  [DIME]: 17.91,
  [QUARTER]: QUARTER_DIAMETER_MM,
};

/** The proportions of a 156 × 66.3 mm bill. At the coins' scale, one bill would be as wide as the scene. */
const BILL_ASPECT_RATIO = 156 / 66.3;

/** In scene units. Coins are to scale with a quarter of `quarterDiameter`; a bill is as high as that quarter. */
export function getPieceSize(
  denomination: Denomination,
  quarterDiameter: number,
): { width: number; height: number } {
  const diameterMm = COIN_DIAMETERS_MM[denomination];
  if (diameterMm === undefined)
    return { width: quarterDiameter * BILL_ASPECT_RATIO, height: quarterDiameter };
  const diameter = (quarterDiameter * diameterMm) / QUARTER_DIAMETER_MM;
  return { width: diameter, height: diameter };
}
