import { summarizeExport } from '../../src/lib/summarizeExport';
import {
  createCode,
  createService,
  createVaultExport,
} from '../pdf/exportFixtures';

test('counts an unreadable code as neither used nor unused', () => {
  const vaultExport = createVaultExport([
    createService({ codes: [createCode(), createCode({ status: 'used' })] }),
    createService({
      name: null,
      hasUnreadableDetails: true,
      codes: [createCode(), createCode({ value: null, status: 'used' })],
    }),
  ]);

  expect(summarizeExport(vaultExport)).toEqual({
    serviceCount: 2,
    unusedCodeCount: 2,
    usedCodeCount: 1,
    unreadableCodeCount: 1,
    unreadableServiceCount: 1,
  });
});
