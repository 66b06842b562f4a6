import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import {
  MAX_ACCOUNT_LABEL_LENGTH,
  MAX_CODES_PER_SERVICE,
  MAX_LOW_THRESHOLD,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SERVICE_COUNT,
} from '../lib/limits';
import { findCodeLengthProblem } from '../lib/validateCodes';
import type { VaultExport } from '../lib/vaultExport';

export const ATTACHMENT_FILE_NAME = 'sparekey-export.json';
/** Exceeds the encoded size of a vault that reaches every limit at once. */
export const MAX_ATTACHMENT_BYTES = 64 * 1024 * 1024;

const FORMAT_NAME = 'sparekey-export';
const FORMAT_VERSION = 1;
/** The last millisecond of the year 9999. */
const MAX_TIMESTAMP = 253_402_300_799_999;

function createIntegerSchema(
  minimum: number,
  maximum = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

function createStringSchema(
  minLength: number,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(v.string(), v.minLength(minLength), v.maxLength(maxLength));
}

const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);

const codeValueSchema = v.pipe(
  v.string(),
  v.check((value) => findCodeLengthProblem(value) === null),
);

const codeSchema = v.pipe(
  v.object({
    value: v.nullable(codeValueSchema),
    position: createIntegerSchema(1),
    listNumber: v.nullable(createIntegerSchema(0)),
    status: v.picklist(['unused', 'used']),
    usedAt: v.nullable(timestampSchema),
  }),
  v.check((code) => code.status === 'used' || code.usedAt === null),
);

const serviceSchema = v.object({
  name: v.nullable(createStringSchema(1, MAX_NAME_LENGTH)),
  accountLabel: v.nullable(createStringSchema(0, MAX_ACCOUNT_LABEL_LENGTH)),
  notes: v.nullable(createStringSchema(0, MAX_NOTES_LENGTH)),
  hasUnreadableDetails: v.boolean(),
  lowThreshold: v.nullable(createIntegerSchema(0, MAX_LOW_THRESHOLD)),
  codes: v.pipe(
    v.array(codeSchema),
    v.maxLength(MAX_CODES_PER_SERVICE),
    v.check(
      (codes) =>
        new Set(codes.map((code) => code.position)).size === codes.length,
    ),
  ),
});

const vaultExportSchema: v.GenericSchema<VaultExport> = v.object({
  exportedAt: timestampSchema,
  lowThreshold: createIntegerSchema(1, MAX_LOW_THRESHOLD),
  services: v.pipe(v.array(serviceSchema), v.maxLength(MAX_SERVICE_COUNT)),
});

const formatSchema = v.object({ format: v.literal(FORMAT_NAME) });
const versionSchema = v.object({ version: createIntegerSchema(1) });

export function encodeAttachment(vaultExport: VaultExport): Uint8Array {
  const json = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...vaultExport,
  });
  // UTF-8 cannot encode a lone surrogate, but a JSON escape can.
  return utf8fromString(
    json.replace(
      /[\ud800-\udfff]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16)}`,
    ),
  );
}

type DecodedAttachment =
  | { status: 'success'; vaultExport: VaultExport }
  | { status: 'notExport' | 'newerFormat' };

/** Throws if `bytes` is not UTF-8 JSON or violates the schema of its version. */
export function decodeAttachment(bytes: Uint8Array): DecodedAttachment {
  const json: unknown = JSON.parse(utf8toString(bytes));
  if (!v.is(formatSchema, json)) {
    return { status: 'notExport' };
  }
  if (v.parse(versionSchema, json).version > FORMAT_VERSION) {
    return { status: 'newerFormat' };
  }
  return {
    status: 'success',
    vaultExport: v.parse(vaultExportSchema, json, { abortEarly: true }),
  };
}
