import { repeatAnswer } from '../../../dev/scenarios/simulatedChild';
import { getDailyTotals } from '../../../src/engine/dailyPlay';
import { getPetAppearance, updateProfile } from '../../../src/engine/explorer';
import { buyItem, toggleItem } from '../../../src/store/petHomeThunks';
import { syncDevices, type TestDevice } from './testDevice';
import type { TestFamily } from './testFamily';

/** Runs on both the in-memory cloud and the emulators, which keeps the former faithful. */
export function describeSync(createFamily: () => TestFamily) {
  describe('signing in', () => {
    test("a second device gets the guest's explorer, items and history", async () => {
      const family = createFamily();
      const phone = await family.createGuestDevice('Mo', 3);
      await phone.dispatch(buyItem('cap'));
      const { profile, ...guestState } = await phone.readSharedState();
      await family.joinAccount(phone);
      const tablet = await family.addEmptyDevice();
      expect(await tablet.readSharedState()).toEqual({
        ...guestState,
        profile: { ...profile, ownerUserId: phone.account.userId },
      });
    });

    test('a guest joins an account that has data, and equal nicknames stay separate explorers', async () => {
      const family = createFamily();
      const phone = await family.joinAccount(await family.createGuestDevice('Mo'));
      const tablet = await family.joinAccount(await family.createGuestDevice('Mo'));
      await phone.runSync();
      expect([phone.nicknames, tablet.nicknames]).toEqual([
        ['Mo', 'Mo'],
        ['Mo', 'Mo'],
      ]);
    });

    test('a nickname of 20 emoji syncs', async () => {
      const family = createFamily();
      await family.joinAccount(await family.createGuestDevice('🦊'.repeat(20)));
      expect((await family.addEmptyDevice()).nicknames).toEqual(['🦊'.repeat(20)]);
    });

    test('history that spans several months, batches and pages arrives whole', async () => {
      const family = createFamily();
      const phone = await family.addDeviceWithHistory({ dayCount: 44, intervalDays: 4, roundsPerDay: 20 });
      const tabletState = await (await family.addEmptyDevice()).readSharedState();
      expect(tabletState.logs).toHaveLength(220);
      expect(tabletState).toEqual(await phone.readSharedState());
    });
  });

  describe.each(['phone', 'tablet'])(
    'after offline play from 100 coins, when the %s syncs first',
    (firstName) => {
      let phone: TestDevice;
      let tablet: TestDevice;

      beforeEach(async () => {
        ({ phone, tablet } = await createFamily().createDevicePair(10));
      });

      async function syncBoth() {
        await (firstName === 'phone' ? syncDevices(phone, tablet) : syncDevices(tablet, phone));
        const state = await phone.readSharedState();
        expect(await tablet.readSharedState()).toEqual(state);
        return state;
      }

      test('every answer and item is kept, and the balance is earnings less prices', async () => {
        await phone.playRound(repeatAnswer(true, 10), 'time');
        await phone.dispatch(buyItem('cap'));
        await tablet.playRound(repeatAnswer(true, 5), 'coins');
        await tablet.dispatch(buyItem('wizardHat'));
        const { profile, ownership, logs } = await syncBoth();
        expect(profile).toMatchObject({ coins: 100 + 10 + 5 - 25, gems: 10 + 1 - 2 });
        expect(Object.keys(ownership).sort()).toEqual(['cap', 'wizardHat']);
        expect(logs.flatMap(({ answers }) => answers)).toHaveLength(115);
        expect(getDailyTotals(tablet.explorer, '2026-03-10').answerCount).toBe(115);
      });

      test('coins spent twice keep both items, and later coins count in full', async () => {
        await phone.dispatch(buyItem('heroSuit'));
        await tablet.dispatch(buyItem('cap'));
        expect(await syncBoth()).toMatchObject({
          profile: { coins: 0 },
          ownership: { heroSuit: { equipped: true }, cap: { equipped: true } },
        });
        await tablet.playRound(repeatAnswer(true, 4), 'time');
        expect((await syncBoth()).profile.coins).toBe(4);
      });

      test('the hat that was chosen last is worn', async () => {
        await phone.dispatch(buyItem('cap'));
        tablet.now += 60_000;
        await tablet.dispatch(buyItem('partyHat'));
        expect((await syncBoth()).ownership).toMatchObject({
          cap: { equipped: false },
          partyHat: { equipped: true },
        });
      });
    },
  );

  describe('concurrent changes', () => {
    test('an answer given during an upload is not lost', async () => {
      const { phone, tablet } = await createFamily().createDevicePair();
      await phone.playRound([true]);
      phone.runBeforeRequest('writeDocuments', /skillProgress/, () => phone.playRound([true]));
      await phone.runSync();
      expect(phone.syncStatus).toBe('waiting');
      await syncDevices(phone, tablet);
      expect(tablet.explorer).toMatchObject({
        profile: { coins: 12 },
        skillProgress: { 'place-value': { attempts: 12 } },
      });
    });

    test('an upload does not overwrite greater attempts that arrived after its download', async () => {
      const family = createFamily();
      const { phone, tablet } = await family.createDevicePair();
      await phone.playRound([true]);
      await tablet.playRound([false, false, true]);
      phone.runBeforeRequest('writeDocuments', /skillProgress/, () => tablet.runSync());
      await phone.runSync();
      expect((await family.addEmptyDevice()).explorer.skillProgress['place-value'].attempts).toBe(13);
    });

    test('a purchase that arrives during a download is not mistaken for overspending', async () => {
      const { phone, tablet } = await createFamily().createDevicePair(2);
      await tablet.updateExplorer((explorer, { now }) => updateProfile(explorer, { nickname: 'Max' }, now));
      await tablet.runSync();
      await tablet.playRound(repeatAnswer(true, 7), 'time');
      await tablet.dispatch(buyItem('cap'));
      phone.runBeforeRequest('listChanges', /ownership/, () => tablet.runSync());
      await syncDevices(phone, tablet);
      expect(phone.explorer.profile.coins).toBe(20 + 7 - 25);
    });

    test('two devices that sync at the same moment converge', async () => {
      const { phone, tablet } = await createFamily().createDevicePair();
      await phone.playRound([true]);
      await tablet.playRound([true, true]);
      expect(await Promise.all([phone.runSync(), tablet.runSync()])).not.toContain('refused');
      await syncDevices(phone, tablet);
      expect([phone.explorer.profile.coins, tablet.explorer.profile.coins]).toEqual([13, 13]);
    });

    test('a device with a slow clock can still change the hat', async () => {
      const { phone, tablet } = await createFamily().createDevicePair(4);
      await phone.dispatch(buyItem('partyHat'));
      await phone.dispatch(buyItem('cap'));
      await syncDevices(phone, tablet);
      tablet.now -= 3_600_000;
      await tablet.dispatch(toggleItem('partyHat'));
      await syncDevices(tablet, phone);
      expect(getPetAppearance(phone.explorer).hatId).toBe('partyHat');
    });
  });

  describe.each([
    ['profile', '', { coins: 'many' }],
    ['skill', '/skillProgress/place-value', { level: 99, attempts: 500 }],
    ['day', '/dailyPlay/2026-03-10', { countsByDevice: { other: null } }],
  ])('an unreadable %s document', (_name, relativePath, malformedFields) => {
    async function patchCloud(changes: object) {
      const family = createFamily();
      const phone = await family.joinAccount(await family.createGuestDevice());
      const path = phone.profilePath + relativePath;
      await family.patchDocument(path, changes);
      await family.patchDocument(phone.profilePath);
      return { family, phone, path };
    }

    test.each([
      ['malformed', malformedFields],
      ['newer', { formatVersion: 2, attempts: 500, coins: 0 }],
    ])('leaves local data unchanged when %s', async (_kind, changes) => {
      const { phone } = await patchCloud(changes);
      const expected = await phone.readSharedState();
      await phone.runSync();
      expect(await phone.readSharedState()).toEqual(expected);
    });

    test('is repaired by the next upload when malformed', async () => {
      const { family, phone } = await patchCloud(malformedFields);
      await phone.playRound([true]);
      await phone.runSync();
      expect(await (await family.addEmptyDevice()).readSharedState()).toEqual(await phone.readSharedState());
    });

    test('is not overwritten when newer, and asks for an update', async () => {
      const { family, phone, path } = await patchCloud({ formatVersion: 2 });
      const expected = await family.adminDatabase.getDocument(path);
      await phone.playRound([true]);
      expect(await phone.runSync()).toBe('update-required');
      expect(await family.adminDatabase.getDocument(path)).toEqual(expected);
    });
  });

  describe('cost', () => {
    test('a round is 5 document writes', async () => {
      const { phone } = await createFamily().createDevicePair(3);
      const usage = phone.recordUsage();
      await phone.playRound(repeatAnswer(true, 10));
      await syncDevices(phone);
      expect(usage.writtenPaths).toHaveLength(5);
    });

    test("downloading another device's round writes nothing", async () => {
      const { phone, tablet } = await createFamily().createDevicePair();
      const usage = tablet.recordUsage();
      await phone.playRound(repeatAnswer(true, 10));
      await syncDevices(phone, tablet);
      expect(usage.writtenPaths).toEqual([]);
    });

    test.each([
      ['a week', { dayCount: 7 }],
      ['three years', { dayCount: 1096, intervalDays: 30 }],
    ])('a sync with nothing new is 2 reads after %s', async (_name, history) => {
      const phone = await createFamily().addDeviceWithHistory(history);
      const usage = phone.recordUsage();
      expect(await phone.runSync()).toBe('synced');
      expect(usage).toEqual({ queryReadCount: 2, writtenPaths: [] });
    });

    test('on a new device the child can play before any history has arrived', async () => {
      const family = createFamily();
      await family.joinAccount(await family.createGuestDevice('Mo', 3));
      const tablet = await family.createDevice().launchApp();
      tablet.runBeforeRequest('listChanges', /dailyPlay|sessions/, () => tablet.playRound([true]));
      await family.joinAccount(tablet);
      expect(tablet.explorer).toMatchObject({
        profile: { coins: 31 },
        skillProgress: { 'place-value': { attempts: 11 } },
      });
      expect((await tablet.readSharedState()).logs).toHaveLength(4);
    });
  });
}
