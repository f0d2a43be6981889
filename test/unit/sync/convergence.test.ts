import { createRange } from '../../../src/engine/arrays';
import { checkRandomHistory } from '../../support/sync/randomHistory';
import { createTestFamily } from '../../support/sync/testFamily';

test.each(createRange(1000, 1))('three devices converge after the history of seed %i', (seed) =>
  checkRandomHistory(createTestFamily(), seed),
);
