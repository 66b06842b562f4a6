import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { BiometricType } from '../../src/platform/Biometrics';
import type { NotificationPermission } from '../../src/platform/Notifier';
import type { FakePlatform } from '../fakes/createFakePlatform';
import type { BiometricOutcome } from '../fakes/FakeBiometrics';

const STORAGE_KEY = 'sparekey-preview';

/** What a phone keeps between launches, and the faults that the control panel armed. */
interface DeviceState {
  database: string | null;
  deviceSecret: string | null;
  biometricKey: string | null;
  biometricType: BiometricType | null;
  biometricOutcome: BiometricOutcome;
  notificationPermission: NotificationPermission;
  monotonicOffsetMs: number;
  epochOffsetMs: number;
  shouldFailKeyStore: boolean;
  shouldFailScreenGuard: boolean;
}

function encodeBytes(bytes: Uint8Array | null): string | null {
  return bytes && toBase64(bytes);
}

function decodeBytes(base64: string | null): Uint8Array | null {
  return base64 === null ? null : fromBase64(base64);
}

function saveDeviceState(platform: FakePlatform): void {
  const { biometrics, clock, database, keyStore, notifier, screenGuard } =
    platform;
  const state: DeviceState = {
    database: encodeBytes(database.getFileBytes()),
    deviceSecret: encodeBytes(keyStore.deviceSecret),
    biometricKey: encodeBytes(biometrics.key),
    biometricType: biometrics.availableType,
    biometricOutcome: biometrics.outcome,
    notificationPermission: notifier.permission,
    monotonicOffsetMs: clock.monotonicOffsetMs,
    epochOffsetMs: clock.epochOffsetMs,
    shouldFailKeyStore: keyStore.shouldFailNextRead,
    shouldFailScreenGuard: screenGuard.shouldFailNextCall,
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

function loadDeviceState(platform: FakePlatform, state: DeviceState): void {
  const { biometrics, clock, database, keyStore, notifier, screenGuard } =
    platform;
  database.setFileBytes(decodeBytes(state.database));
  keyStore.deviceSecret = decodeBytes(state.deviceSecret);
  biometrics.key = decodeBytes(state.biometricKey);
  biometrics.availableType = state.biometricType;
  biometrics.outcome = state.biometricOutcome;
  notifier.permission = state.notificationPermission;
  clock.monotonicOffsetMs = state.monotonicOffsetMs;
  clock.epochOffsetMs = state.epochOffsetMs;
  keyStore.shouldFailNextRead = state.shouldFailKeyStore;
  screenGuard.shouldFailNextCall = state.shouldFailScreenGuard;
}

/** Keeps the fakes' state in localStorage, so that a reload acts as a relaunch. */
export function persistDeviceState(platform: FakePlatform): void {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json !== null) {
    loadDeviceState(platform, JSON.parse(json) as DeviceState);
  }
  platform.database.onChange = () => saveDeviceState(platform);
  window.addEventListener('pagehide', () => saveDeviceState(platform));
}
