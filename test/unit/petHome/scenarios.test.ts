import { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { formatLocalDate } from '../../../src/engine/dates';
import { getPetAppearance } from '../../../src/engine/explorer';
import { listSlipPatterns } from '../../../src/engine/slipPatterns';
import { reconcileBalance } from '../../../src/engine/sync/balance';
import { rules as placeValueRules } from '../../../src/games/block-castle/place-value/rules';
import { rules as regroupingRules } from '../../../src/games/block-castle/regrouping/rules';

const [{ explorer }] = SCENARIOS['one-month']({ level: 1 });

test('one-month has a dressed pet', () => {
  expect(getPetAppearance(explorer)).toEqual({ petId: 'fox', hatId: 'propellerCap', outfitId: 'overalls' });
});

test('the balance in one-month equals earnings less prices', () => {
  expect(reconcileBalance(explorer, Date.now())).toEqual(explorer);
});

test('one-month reports slips that the games define', () => {
  const slipIds = listSlipPatterns(explorer, formatLocalDate(Date.now())).map(
    ({ latestSlip }) => latestSlip.slipId,
  );
  expect(slipIds).toHaveLength(2);
  expect(Object.keys({ ...placeValueRules.slips, ...regroupingRules.slips })).toEqual(
    expect.arrayContaining(slipIds),
  );
});
