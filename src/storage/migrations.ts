/**
 * Entry N upgrades schema version N to N + 1. A released entry never changes.
 * Every version keeps `settings.schemaVersion`, so that an older app can tell
 * a newer database from a corrupt one.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      schemaVersion INTEGER NOT NULL DEFAULT 0,
      pinSalt TEXT NOT NULL,
      pinHash TEXT NOT NULL,
      pinSlot TEXT NOT NULL,
      deviceSecretHash TEXT NOT NULL,
      dataKeyHash TEXT NOT NULL,
      biometricState TEXT NOT NULL,
      failedAttemptCount INTEGER NOT NULL,
      lockoutStartMs REAL,
      lockoutDurationMs INTEGER NOT NULL,
      autoLockSeconds INTEGER NOT NULL,
      clipboardClearSeconds INTEGER NOT NULL,
      lowThreshold INTEGER NOT NULL,
      notificationsEnabled INTEGER NOT NULL,
      lastExportedAt INTEGER,
      isExportReminderDue INTEGER NOT NULL
    )`,
    `CREATE TABLE services (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      accountLabel TEXT,
      notes TEXT,
      lowThreshold INTEGER,
      lowAlertSentAt INTEGER,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE codes (
      id TEXT PRIMARY KEY,
      serviceId TEXT NOT NULL REFERENCES services (id) ON DELETE CASCADE,
      value TEXT NOT NULL,
      position INTEGER NOT NULL,
      listNumber INTEGER,
      status TEXT NOT NULL CHECK (status IN ('unused', 'used')),
      usedAt INTEGER,
      createdAt INTEGER NOT NULL
    )`,
    'CREATE INDEX codesByService ON codes (serviceId, status)',
  ],
];
