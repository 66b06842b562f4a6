import { buildInsert, buildUpdate } from '../../src/storage/statements';

test('an insert binds every value as a parameter', () => {
  expect(buildInsert('services', { id: "'; --", notes: null })).toEqual({
    sql: 'INSERT INTO services (id,notes) VALUES (?,?)',
    params: ["'; --", null],
  });
});

test('an update binds its values and then the id', () => {
  expect(buildUpdate('codes', "'; --", { status: 'used', usedAt: 5 })).toEqual({
    sql: 'UPDATE codes SET status = ?,usedAt = ? WHERE id = ?',
    params: ['used', 5, "'; --"],
  });
});

test('booleans are stored as 1 and 0', () => {
  const changes = { notificationsEnabled: false, isExportReminderDue: true };

  expect(buildUpdate('settings', 1, changes).params).toEqual([0, 1, 1]);
});
