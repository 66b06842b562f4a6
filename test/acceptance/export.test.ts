import { TEST_PDF_PASSWORD } from '../../dev/credentials';
import {
  fillPdfPassword,
  launchToList,
  press,
  waitForPdfTask,
} from '../support/appActions';
import { readPdfText } from '../support/readPdfText';

test('check 9: the exported PDF needs its password, and lists both services with used codes marked', async () => {
  const { pdfExporter } = await launchToList({
    services: [
      { name: 'Example Mail', codes: ['4821 9034', '7712 6501'], usedCount: 1 },
      { name: 'Git Host', codes: ['a1b2c-3d4e5'] },
    ],
  });

  await press('Export');
  await fillPdfPassword(TEST_PDF_PASSWORD);
  await press('Save PDF');
  await waitForPdfTask();

  const [{ bytes }] = pdfExporter.pdfs;
  await expect(readPdfText(bytes)).rejects.toThrow('No password given');
  const text = await readPdfText(bytes, TEST_PDF_PASSWORD);
  expect(text).toMatch(
    /Example Mail.*4821 9034\s+Used.*7712 6501.*Git Host.*a1b2c-3d4e5/s,
  );
  expect(text.match(/\bUsed\b/g)).toHaveLength(1);
});
