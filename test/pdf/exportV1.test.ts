// The fixture represents files that users already hold. Never regenerate it.
import { readFileSync } from 'node:fs';
import { TEST_PDF_PASSWORD } from '../../dev/credentials';
import { readExportPdf } from '../../src/pdf/readExportPdf';
import { crypto } from './exportFixtures';

test('restores a version 1 export', async () => {
  const bytes = readFileSync('test/fixtures/export-v1.pdf');

  expect(await readExportPdf(bytes, TEST_PDF_PASSWORD, crypto)).toEqual({
    status: 'success',
    vaultExport: {
      exportedAt: 1799496000000,
      lowThreshold: 3,
      services: [
        {
          name: 'Example Mail',
          accountLabel: 'me@example.com',
          notes: 'Personal\nRecovery phone ends in 42',
          hasUnreadableDetails: false,
          lowThreshold: null,
          codes: [
            {
              value: '4821 9034',
              position: 1,
              listNumber: 1,
              status: 'used',
              usedAt: 1798804800000,
            },
            {
              value: '7712 6501',
              position: 2,
              listNumber: 2,
              status: 'unused',
              usedAt: null,
            },
            {
              value: '1938 2746',
              position: 3,
              listNumber: 3,
              status: 'unused',
              usedAt: null,
            },
            {
              value: '5560 3187',
              position: 4,
              listNumber: 4,
              status: 'unused',
              usedAt: null,
            },
          ],
        },
        {
          name: 'Git Host',
          accountLabel: null,
          notes: null,
          hasUnreadableDetails: false,
          lowThreshold: 1,
          codes: [
            {
              value: 'a1b2c-3d4e5',
              position: 1,
              listNumber: null,
              status: 'used',
              usedAt: null,
            },
            {
              value: 'f6a7b-8c9d0',
              position: 2,
              listNumber: null,
              status: 'unused',
              usedAt: null,
            },
            {
              value: '0e1f2-a3b4c',
              position: 4,
              listNumber: null,
              status: 'unused',
              usedAt: null,
            },
          ],
        },
      ],
    },
  });
});
