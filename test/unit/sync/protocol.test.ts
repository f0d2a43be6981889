import { describeAccounts } from '../../support/sync/accountSuite';
import { createMemoryBackend } from '../../support/sync/memoryBackend';
import { describeSync } from '../../support/sync/syncSuite';
import { createTestFamily } from '../../support/sync/testFamily';

const backend = createMemoryBackend();

describeSync(() => createTestFamily(backend));
describeAccounts(() => createTestFamily(backend));

test('a sync with nothing new is 2 reads after three years of daily play', async () => {
  const phone = await createTestFamily().addDeviceWithHistory({ dayCount: 1096, roundsPerDay: 3 });
  const usage = phone.recordUsage();
  await phone.runSync();
  expect(usage).toEqual({ queryReadCount: 2, writtenPaths: [] });
});
