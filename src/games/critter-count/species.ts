import { ant, bee, turtle, ladybug, snail, worm } from '../../assets/art/critter-count';
import type { Species } from './model';

export const SPECIES_ART: Record<Species, { picture: number; color: string; edgeColor: string }> = {
  ladybug: { picture: ladybug, color: '#FB8A8A', edgeColor: '#B91C1C' },
  bee: { picture: bee, color: '#FFD84D', edgeColor: '#9A6B00' },
  snail: { picture: snail, color: '#7CCBF7', edgeColor: '#0B6AA2' },
  ant: { picture: ant, color: '#C0A6FA', edgeColor: '#6D3FD1' },
  turtle: { picture: turtle, color: '#7EDD8C', edgeColor: '#1E7F3C' },
  worm: { picture: worm, color: '#F9A1BC', edgeColor: '#A8325E' },
};
