import fc from 'fast-check';
import { storeChildren } from '../../../dev/scenarios/loadScenario';
import { DAY_MS, repeatAnswer } from '../../../dev/scenarios/simulatedChild';
import { getShopItem, SHOP_CATEGORIES, SHOP_ITEMS } from '../../../src/data/shop';
import { SKILL_IDS } from '../../../src/data/skills';
import { sumValues } from '../../../src/engine/arrays';
import { getPetAppearance } from '../../../src/engine/explorer';
import { previewItem, purchaseItem, toggleEquipped } from '../../../src/engine/shop';
import { createAppStore } from '../../../src/store/createStore';
import { restoreFamily } from '../../../src/store/familyThunks';
import { buyItem } from '../../../src/store/petHomeThunks';
import { createChild, START_TIME } from '../../support/children';
import { createTestServices } from '../../support/testServices';

/** Each perfect round earns 10 coins and a gem. */
function createChildWithRounds(roundCount) {
  const child = createChild();
  for (const skillId of SKILL_IDS.slice(0, roundCount)) child.playRound(skillId, repeatAnswer(true, 10));
  return child;
}

function purchaseItems({ explorer, now }, ...itemIds) {
  return itemIds.reduce((current, itemId) => purchaseItem(current, itemId, now), explorer);
}

function listEquippedIds({ ownership }) {
  return Object.keys(ownership).filter((itemId) => ownership[itemId].equipped);
}

test('the shop has at least 40 items, each with its own id', () => {
  expect(SHOP_ITEMS.length).toBeGreaterThanOrEqual(40);
  expect(new Set(SHOP_ITEMS.map(({ id }) => id)).size).toBe(SHOP_ITEMS.length);
});

test.each(SHOP_CATEGORIES)('two rounds at 60%% pay for a first %s item', (category) => {
  const coinItems = SHOP_ITEMS.filter((item) => item.category === category && item.currency === 'coin');
  expect(Math.min(...coinItems.map(({ price }) => price))).toBeLessThanOrEqual(12);
});

test('a purchase debits, owns and equips', () => {
  expect(purchaseItems(createChildWithRounds(3), 'cap')).toMatchObject({
    profile: { coins: 5, gems: 3 },
    ownership: { cap: { pricePaid: 25, currency: 'coin', equipped: true } },
  });
});

test('a gem item takes the exact gem balance and no coins', () => {
  expect(purchaseItems(createChildWithRounds(2), 'wizardHat').profile).toMatchObject({ coins: 20, gems: 0 });
});

test('an unaffordable item changes nothing', () => {
  const child = createChildWithRounds(3);
  expect(purchaseItems(child, 'topHat')).toBe(child.explorer);
});

test('a purchase on a clock that was turned back still has the newest balance', () => {
  const { explorer } = createChildWithRounds(3);
  const { profile } = purchaseItem(explorer, 'cap', START_TIME - DAY_MS);
  expect(profile.balanceUpdatedAt).toBeGreaterThan(explorer.profile.balanceUpdatedAt);
});

test('a hat replaces the previous hat, and furniture accumulates', () => {
  const explorer = purchaseItems(createChildWithRounds(6), 'partyHat', 'ball', 'bow', 'plant');
  expect(listEquippedIds(explorer)).toEqual(['ball', 'bow', 'plant']);
});

test.each([
  ['an unequipped hat equips it instead', 'partyHat', ['partyHat']],
  ['the equipped hat empties the slot', 'bow', []],
  ['a hat that is not owned changes nothing', 'crown', ['bow']],
] as const)('toggling %s', (_title, itemId, expectedIds) => {
  const explorer = purchaseItems(createChildWithRounds(3), 'partyHat', 'bow');
  expect(listEquippedIds(toggleEquipped(explorer, itemId, START_TIME))).toEqual(expectedIds);
});

test('a preview replaces only the item in its slot', () => {
  const explorer = purchaseItems(createChildWithRounds(3), 'partyHat', 'overalls');
  expect(getPetAppearance(previewItem(explorer, getShopItem('crown')))).toEqual({
    petId: 'fox',
    hatId: 'crown',
    outfitId: 'overalls',
  });
});

test('buying twice is one storage write, with the debit and the item', async () => {
  const services = createTestServices();
  await storeChildren(services.storage, [createChildWithRounds(6)]);
  const store = createAppStore(services);
  await store.dispatch(restoreFamily());
  const setItem = jest.spyOn(services.storage, 'setItem');

  store.dispatch(buyItem('cap'));
  store.dispatch(buyItem('cap'));
  await new Promise(setImmediate);

  expect(setItem.mock.calls.map(([, value]) => JSON.parse(value).data)).toMatchObject([
    { profile: { coins: 35 }, ownership: { cap: { equipped: true } } },
  ]);
});

test('no sequence of earning and buying gives a negative balance or a free item', () => {
  const itemId = fc.constantFrom(...SHOP_ITEMS.map(({ id }) => id));
  const answer = fc.record({
    correct: fc.constantFrom(true, true, true, false),
    responseMs: fc.constantFrom(300, 300, 3000),
  });
  const answers = fc.oneof(
    fc.constant(repeatAnswer(true, 10)),
    fc.array(answer, { minLength: 5, maxLength: 10 }),
  );
  const action = fc.oneof(
    fc.record({ type: fc.constant('play'), skillId: fc.constantFrom(...SKILL_IDS), answers }),
    fc.record({ type: fc.constant('buy'), itemId }),
    fc.record({ type: fc.constant('toggle'), itemId }),
  );
  const spentCurrencies = new Set();

  fc.assert(
    fc.property(fc.array(action, { minLength: 20, maxLength: 60 }), (actions: any[]) => {
      const child = createChild();
      for (const step of actions) {
        const update = step.type === 'buy' ? purchaseItem : toggleEquipped;
        if (step.type === 'play') child.playRound(step.skillId, step.answers);
        else child.applyUpdate((explorer, { now }) => update(explorer, step.itemId, now));

        const { profile, ownership } = child.explorer;
        for (const currency of ['coin', 'gem']) {
          const ownedItems = SHOP_ITEMS.filter((item) => item.currency === currency && ownership[item.id]);
          const spent = sumValues(ownedItems.map(({ price }) => price));
          const earned = sumValues(
            child.history.sessions.map(({ session }) => session[`${currency}sEarned`]),
          );
          expect(profile[`${currency}s`]).toBe(earned - spent);
          expect(profile[`${currency}s`]).toBeGreaterThanOrEqual(0);
          if (spent > 0) spentCurrencies.add(currency);
        }
      }
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(spentCurrencies).toEqual(new Set(['coin', 'gem']));
});
