export const TOP_BAR_HEIGHT = 58;
export const DEFAULT_QUESTION_HEIGHT = 82;
export const EDGE_MARGIN = 8;
