import { pickFile } from '../../support/vaultBackup';
import { createEmptyVault } from '../../support/vaultFixture';

test('reads a text file', async () => {
  const { vault, filePicker } = await createEmptyVault();
  const uri = await pickFile(filePicker, Buffer.from('4821 9034\n'));

  expect(await vault.readCodesFile(uri)).toEqual({
    status: 'success',
    text: '4821 9034\n',
  });
});

test.each([
  ['20,480 bytes', Buffer.alloc(20_480, 'a'), 'success'],
  ['20,481 bytes', Buffer.alloc(20_481, 'a'), 'tooLarge'],
  ['control bytes', Buffer.from([1, 2, 3]), 'binary'],
])('classifies a file of %s', async (_, bytes, expected) => {
  const { vault, filePicker } = await createEmptyVault();
  const uri = await pickFile(filePicker, bytes);

  expect((await vault.readCodesFile(uri)).status).toBe(expected);
});

test('reports a file that cannot be opened', async () => {
  const { vault } = await createEmptyVault();

  expect(await vault.readCodesFile('content://missing')).toEqual({
    status: 'unreadable',
  });
});
