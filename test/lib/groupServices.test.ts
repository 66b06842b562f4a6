import { groupServices } from '../../src/lib/groupServices';
import { createSummary } from '../support/vaultSummary';

test('puts low and empty services first and keeps their order', () => {
  const services = [
    createSummary('A'),
    createSummary('B', { remainingCount: 3 }),
    createSummary('C', { remainingCount: 0 }),
    createSummary('D'),
  ];

  expect(groupServices(services, 3)).toMatchObject([
    { key: 'needsCodes', data: [{ name: 'B' }, { name: 'C' }] },
    { key: 'allGood', data: [{ name: 'A' }, { name: 'D' }] },
  ]);
});

test('omits a group without services', () => {
  expect(groupServices([createSummary('A')], 3)).toMatchObject([
    { key: 'allGood' },
  ]);
});
