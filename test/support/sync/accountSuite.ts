import { deleteAccount, signOut } from '../../../src/store/accountThunks';
import { explorerRemoved } from '../../../src/store/familySlice';
import { addExplorer } from '../../../src/store/familyThunks';
import { syncDevices } from './testDevice';
import type { TestFamily } from './testFamily';

export function describeAccounts(createFamily: () => TestFamily) {
  describe('deleting an explorer', () => {
    test('leaves only a marker without personal data', async () => {
      const family = createFamily();
      const { phone } = await family.createDevicePair();
      const { profilePath } = phone;
      await phone.dispatch(explorerRemoved(phone.explorer.profile.id));
      await phone.runSync();
      expect((await family.adminDatabase.getDocument(profilePath)).fields).toEqual({
        deleted: true,
        formatVersion: 1,
      });
      expect(await family.countRecords(profilePath)).toBe(0);
    });

    test('wins over later play on another device, also across a restart', async () => {
      const family = createFamily();
      const { phone, tablet } = await family.createDevicePair();
      await phone.dispatch(explorerRemoved(phone.explorer.profile.id));
      await phone.launchApp();
      await tablet.playRound([true]);
      await syncDevices(tablet, phone);
      expect([phone.nicknames, tablet.nicknames, (await family.addEmptyDevice()).nicknames]).toEqual([
        [],
        [],
        [],
      ]);
    });

    test('is not undone by an upload that was already in progress', async () => {
      const family = createFamily();
      const { phone, tablet } = await family.createDevicePair();
      const { profilePath } = phone;
      await phone.dispatch(explorerRemoved(phone.explorer.profile.id));
      await tablet.playRound([true]);
      tablet.runBeforeRequest('writeDocuments', /sessions/, () => phone.runSync());
      await tablet.runSync();
      expect(await family.countRecords(profilePath)).toBe(0);
      expect(await tablet.runSync()).toBe('synced');
      expect(tablet.nicknames).toEqual([]);
    });
  });

  describe('signing out', () => {
    test('uploads what is queued', async () => {
      const { phone, tablet } = await createFamily().createDevicePair();
      await phone.playRound([true]);
      await phone.dispatch(signOut());
      await tablet.runSync();
      expect([phone.syncStatus, tablet.explorer.profile.coins]).toEqual(['guest', 11]);
    });

    test('keeps the explorer playable, and uploads that play at the next sign-in', async () => {
      const family = createFamily();
      const { phone, tablet } = await family.createDevicePair();
      await phone.dispatch(signOut());
      await phone.playRound([true, true]);
      await family.joinAccount(await phone.launchApp());
      await tablet.runSync();
      expect(tablet.explorer.profile.coins).toBe(12);
    });
  });

  describe('when another account signs in', () => {
    async function switchAccounts() {
      const [family, otherFamily] = [createFamily(), createFamily()];
      const phone = await family.joinAccount(await family.createGuestDevice('Mo'));
      phone.isOnline = false;
      await phone.dispatch(addExplorer('Unsynced', 'bear'));
      await phone.dispatch(signOut());
      await phone.dispatch(addExplorer('Guest', 'panda'));
      phone.isOnline = true;
      await otherFamily.joinAccount(phone);
      return { phone, otherFamily };
    }

    test('it receives only the explorers that had no owner', async () => {
      const { otherFamily } = await switchAccounts();
      expect((await otherFamily.addEmptyDevice()).nicknames).toEqual(['Guest']);
    });

    test("the first account's explorers are hidden until it signs out", async () => {
      const { phone } = await switchAccounts();
      expect(phone.nicknames).toEqual(['Guest']);
      await phone.dispatch(signOut());
      expect(phone.nicknames).toEqual(['Guest', 'Mo', 'Unsynced']);
    });
  });

  describe('deleting the account', () => {
    test('removes every cloud document', async () => {
      const family = createFamily();
      const { phone } = await family.createDevicePair(3);
      const { profilePath } = phone;
      expect(await phone.dispatch(deleteAccount())).toBe('deleted');
      expect(await family.adminDatabase.getDocument(profilePath)).toBeNull();
      expect(await family.countRecords(profilePath)).toBe(0);
    });

    test('leaves the device as at first launch', async () => {
      const { phone } = await createFamily().createDevicePair();
      await phone.dispatch(deleteAccount());
      await phone.launchApp();
      expect([...phone.storedEntries.keys()]).toEqual([expect.stringContaining('numberpaw/device/')]);
      expect(phone.store.getState().family.device).toMatchObject({
        account: null,
        pendingDeletions: [],
        activeProfileId: null,
      });
    });

    test('makes the next sign-in a new, empty account', async () => {
      const family = createFamily();
      const { phone } = await family.createDevicePair();
      const { userId } = phone.account;
      await phone.dispatch(deleteAccount());
      await family.joinAccount(phone);
      expect(phone.account.userId).not.toBe(userId);
      expect([phone.syncStatus, phone.nicknames]).toEqual(['synced', []]);
    });

    test("is not undone by a second device's upload that was already in progress", async () => {
      const family = createFamily();
      const { phone, tablet } = await family.createDevicePair();
      const { profilePath } = phone;
      await tablet.playRound([true]);
      tablet.runBeforeRequest('writeDocuments', /sessions/, () => phone.dispatch(deleteAccount()));
      expect(await tablet.runSync()).toBe('refused');
      expect(await family.adminDatabase.getDocument(profilePath)).toBeNull();
      expect(await family.countRecords(profilePath)).toBe(0);
    });

    test("removes the account's explorers from a second device at its next sync", async () => {
      const { phone, tablet } = await createFamily().createDevicePair();
      await phone.dispatch(deleteAccount());
      await tablet.runSync();
      expect([tablet.syncStatus, tablet.nicknames]).toEqual(['guest', []]);
    });

    test("is finished by a later sign-in if it stopped halfway, without losing that device's guest", async () => {
      const family = createFamily();
      const { phone } = await family.createDevicePair();
      await family.patchDocument(`deletedAccounts/${phone.account.userId}`);
      const guestDevice = await family.createGuestDevice('Guest');
      expect(await guestDevice.signIn(family.email)).toBe(false);
      expect(await family.countRecords(phone.profilePath)).toBe(0);
      await family.joinAccount(guestDevice);
      expect([guestDevice.syncStatus, guestDevice.nicknames]).toEqual(['synced', ['Guest']]);
    });
  });
}
