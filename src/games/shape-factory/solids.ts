export type SolidName = 'cube' | 'box' | 'pyramid' | 'tetrahedron' | 'wedge' | 'cylinder' | 'cone' | 'sphere';

/** The paths are SVG path data within 50 units of the origin. */
interface Solid {
  flatFaceCount: number;
  description: string;
  outlinePath: string;
  highlightPath: string;
  shadowPath: string;
  frontEdgesPath?: string;
  backEdgesPath: string;
}

export const SOLIDS: Record<SolidName, Solid> = {
  cube: {
    flatFaceCount: 6,
    description: '6 faces, all equal squares',
    outlinePath: 'M-34-16L-16-34H34V16L16 34H-34z',
    highlightPath: 'M-34-16L-16-34H34L16-16z',
    shadowPath: 'M16-16L34-34V16L16 34z',
    frontEdgesPath: 'M-34-16H16V34M16-16L34-34',
    backEdgesPath: 'M-16-34V16H34M-16 16L-34 34',
  },
  box: {
    flatFaceCount: 6,
    description: '6 faces that are not all equal',
    outlinePath: 'M-43-7L-29-21H43V7L29 21H-43z',
    highlightPath: 'M-43-7L-29-21H43L29-7z',
    shadowPath: 'M29-7L43-21V7L29 21z',
    frontEdgesPath: 'M-43-7H29V21M29-7L43-21',
    backEdgesPath: 'M-29-21V7H43M-29 7L-43 21',
  },
  pyramid: {
    flatFaceCount: 5,
    description: '5 faces: a square and 4 triangles',
    outlinePath: 'M0-44L42 10L20 30H-38z',
    highlightPath: 'M0-44L20 30H-38z',
    shadowPath: 'M0-44L42 10L20 30z',
    frontEdgesPath: 'M0-44L20 30',
    backEdgesPath: 'M-38 30L-14 10H42M-14 10L0-44',
  },
  tetrahedron: {
    flatFaceCount: 4,
    description: '4 faces, all triangles',
    outlinePath: 'M0-42L42 14L10 38L-42 14z',
    highlightPath: 'M0-42L10 38L-42 14z',
    shadowPath: 'M0-42L42 14L10 38z',
    frontEdgesPath: 'M0-42L10 38',
    backEdgesPath: 'M-42 14H42',
  },
  wedge: {
    flatFaceCount: 5,
    description: '5 faces: 2 triangles and 3 rectangles',
    outlinePath: 'M-39 28L-17-18L22-34L44 12L5 28z',
    highlightPath: 'M-39 28L-17-18L5 28z',
    shadowPath: 'M-17-18L22-34L44 12L5 28z',
    frontEdgesPath: 'M-17-18L5 28',
    backEdgesPath: 'M-39 28L0 12H44M0 12L22-34',
  },
  cylinder: {
    flatFaceCount: 2,
    description: '2 flat circles and a curved side',
    outlinePath: 'M-27-28A27 11 0 0 1 27-28V28A27 11 0 0 1-27 28z',
    highlightPath: 'M-27-28A27 11 0 0 1 27-28A27 11 0 0 1-27-28z',
    shadowPath: 'M27-28V28A27 11 0 0 1 12 38V-18A27 11 0 0 0 27-28z',
    frontEdgesPath: 'M-27-28A27 11 0 0 0 27-28',
    backEdgesPath: 'M-27 28A27 11 0 0 1 27 28',
  },
  cone: {
    flatFaceCount: 1,
    description: 'a flat circle, a curved side and a point',
    outlinePath: 'M0-44L31 27A31 12 0 0 1-31 27z',
    highlightPath: 'M0-44L-10 38L-21 36z',
    shadowPath: 'M0-44L31 27A31 12 0 0 1 14 38z',
    backEdgesPath: 'M-31 27A31 12 0 0 1 31 27',
  },
  sphere: {
    flatFaceCount: 0,
    description: 'no flat faces, like a ball',
    outlinePath: 'M-38 0A38 38 0 0 1 38 0A38 38 0 0 1-38 0z',
    highlightPath: 'M-24-18A10 8 0 0 1-4-18A10 8 0 0 1-24-18z',
    shadowPath: 'M27-27A38 38 0 0 1-27 27A56 56 0 0 0 27-27z',
    frontEdgesPath: 'M-38 0A38 12 0 0 0 38 0',
    backEdgesPath: 'M-38 0A38 12 0 0 1 38 0',
  },
};
