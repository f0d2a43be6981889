import type { ArtArea } from '../../svg';

export const area: ArtArea = {
  emoji: {
    castle: '1f3f0',
    parachute: '1fa82',
    circusTent: '1f3aa',
    snowman: '26c4',
    pickaxe: '26cf-fe0f',
    herb: '1f33f',
    rock: '1faa8',
    bricks: '1f9f1',
    theaterMasks: '1f3ad',
    duck: '1f986',
    carrot: '1f955',
    rocket: '1f680',
    ruler: '1f4cf',
    alarmClock: '23f0',
    pig: '1f437',
    basket: '1f9fa',
    ladybug: '1f41e',
    testTube: '1f9ea',
    scales: '2696-fe0f',
    robot: '1f916',
    pizza: '1f355',
    lifeRing: '1f6df',
  },
};
