import { describeAccounts } from '../support/sync/accountSuite';
import { checkRandomHistory } from '../support/sync/randomHistory';
import { describeSync } from '../support/sync/syncSuite';
import { createTestFamily } from '../support/sync/testFamily';
import { emulatorBackend } from './support/emulatorBackend';

const createFamily = () => createTestFamily(emulatorBackend);

describeSync(createFamily);
describeAccounts(createFamily);

test.each([1, 2, 3, 4, 5])('three devices converge after the history of seed %i', (seed) =>
  checkRandomHistory(createFamily(), seed),
);

test('a record that the rules refuse stays queued while the rest of its batch is uploaded', async () => {
  const { phone, tablet } = await createFamily().createDevicePair();
  await phone.playRound([true], 'compare');
  await phone.updateExplorer((explorer) => {
    const invalidProgress = { ...explorer.skillProgress['place-value'], level: 6, attempts: 11 };
    return { ...explorer, skillProgress: { ...explorer.skillProgress, 'place-value': invalidProgress } };
  });
  expect(await phone.runSync()).toBe('refused');
  expect(phone.explorer.sync.queue.skillProgress).toEqual(['place-value']);
  await tablet.runSync();
  expect(tablet.explorer.skillProgress.compare.attempts).toBe(1);
});
