import { ValiError } from 'valibot';
import type {
  ExportedCode,
  ExportedService,
  VaultExport,
} from '../../src/lib/vaultExport';
import { decodeAttachment, encodeAttachment } from '../../src/pdf/attachment';
import {
  createCode,
  createCodes,
  createService,
  createVaultExport,
} from './exportFixtures';

function createExportWithService(
  overrides: Partial<ExportedService>,
): VaultExport {
  return createVaultExport([createService(overrides)]);
}

function createExportWithCode(overrides: Partial<ExportedCode>): VaultExport {
  return createExportWithService({ codes: [createCode(overrides)] });
}

test.each([
  [
    'a code of 64 characters and 192 separators',
    createExportWithCode({ value: 'a - '.repeat(64) }),
  ],
  [
    'the largest list number',
    createExportWithCode({ listNumber: Number.MAX_SAFE_INTEGER }),
  ],
  ['a used code without a date', createExportWithCode({ status: 'used' })],
  ['a service threshold of 0', createExportWithService({ lowThreshold: 0 })],
  ['a lone surrogate', createExportWithService({ name: '\ud83d' })],
  ['duplicate names', createVaultExport([createService(), createService()])],
])('accepts %s', (_description, vaultExport) => {
  expect(decodeAttachment(encodeAttachment(vaultExport))).toEqual({
    status: 'success',
    vaultExport,
  });
});

test.each([
  ['1,001 services', createVaultExport(Array(1001).fill(createService()))],
  ['a vault threshold of 0', { ...createVaultExport(), lowThreshold: 0 }],
  ['an export date out of range', { ...createVaultExport(), exportedAt: 9e15 }],
  ['an empty name', createExportWithService({ name: '' })],
  [
    'a name of 61 characters',
    createExportWithService({ name: 'x'.repeat(61) }),
  ],
  [
    'an account of 81 characters',
    createExportWithService({ accountLabel: 'x'.repeat(81) }),
  ],
  [
    'notes of 501 characters',
    createExportWithService({ notes: 'x'.repeat(501) }),
  ],
  ['a service threshold of 11', createExportWithService({ lowThreshold: 11 })],
  [
    '51 codes',
    createExportWithService({
      codes: createCodes(51, (position) => `code-${position}`),
    }),
  ],
  [
    'a repeated position',
    createExportWithService({
      codes: [createCode(), createCode({ value: 'abcd' })],
    }),
  ],
  ['a code of 3 characters', createExportWithCode({ value: 'abc' })],
  ['a code of 65 characters', createExportWithCode({ value: 'x'.repeat(65) })],
  [
    'a code of 257 characters with separators',
    createExportWithCode({ value: 'abcd'.padEnd(257, '-') }),
  ],
  ['position 0', createExportWithCode({ position: 0 })],
  ['a fractional position', createExportWithCode({ position: 1.5 })],
  ['a negative list number', createExportWithCode({ listNumber: -1 })],
  [
    'a negative used date',
    createExportWithCode({ status: 'used', usedAt: -1 }),
  ],
  ['a used date on an unused code', createExportWithCode({ usedAt: 1 })],
])('rejects %s', (_description, vaultExport) => {
  expect(() => decodeAttachment(encodeAttachment(vaultExport))).toThrow(
    ValiError,
  );
});

test('drops unknown properties', () => {
  const service = { ...createService(), id: 'injected' };

  expect(
    decodeAttachment(encodeAttachment(createVaultExport([service]))),
  ).toEqual({
    status: 'success',
    vaultExport: createVaultExport(),
  });
});
