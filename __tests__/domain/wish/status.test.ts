import { STATUSES } from '@/domain/types';
import { changedWish } from '@/domain/wish/wishes';
import { sampleWish } from '../../../scripts/samples/records';

const NOW = '2027-01-06T10:00:00.000Z';

describe.each(STATUSES)('from %s', (from) => {
  test.each(STATUSES)('to %s, only that status is stamped', (to) => {
    const before = sampleWish(0, { status: from });
    const stamp = from === to ? before.createdAt : NOW;
    expect(changedWish(before, { status: to }, NOW)).toMatchObject({
      status: to,
      pausedAt: to === 'paused' ? stamp : null,
      purchasedAt: to === 'purchased' ? stamp : null,
      updatedAt: NOW,
    });
  });
});
