import {
  fillPdfPassword,
  launchToList,
  press,
  waitForPdfTask,
} from '../support/appActions';

jest.mock('pdf-lib', () => {
  Object.assign(globalThis, { isPdfLibEvaluated: true });
  return jest.requireActual('pdf-lib');
});

test('evaluates the PDF code on the first export, not at launch', async () => {
  await launchToList({ services: [{ name: 'Example Mail' }] });
  await press('Export');
  await fillPdfPassword();
  expect('isPdfLibEvaluated' in globalThis).toBe(false);

  await press('Save PDF');
  await waitForPdfTask();

  expect('isPdfLibEvaluated' in globalThis).toBe(true);
});
