import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {
  OTHER_TEST_PIN,
  TEST_PDF_PASSWORD,
  TEST_PIN,
} from '../../dev/credentials';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { App } from '../../src/App';
import type { LifecycleState } from '../../src/platform/AppLifecycle';
import { emitNavigatorBackPress } from './appEnvironment';
import { createSeededPlatform } from './appPlatform';
import type { ServiceSeed, VaultSeed } from './appPlatform';
import {
  getButton,
  getCodeButton,
  getControl,
  getServiceRow,
} from './appQueries';
import type { Element } from './appQueries';
import { pauseNextCall } from './pauseNextCall';

const DOUBLE_TAP_GUARD_MS = 500;
const PDF_TASK_MS = 1000;

/** Advances time with the app in the foreground, so its timers run. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForDoubleTapGuard() {
  return advanceTime(DOUBLE_TAP_GUARD_MS);
}

/** Like `pauseNextCall`. The returned function resumes the call and renders its outcome. */
export function pauseNextAppCall<Target extends object>(
  target: Target,
  methodName: keyof Target,
) {
  const { called, resume } = pauseNextCall(target, methodName);
  let isCalled = false;
  void called.then(() => (isCalled = true));
  return async function resumeCall() {
    if (!isCalled) {
      throw new Error(`${String(methodName)} was not called`);
    }
    await act(async () => resume());
  };
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(getControl(role, name));
}

/** Delivers every press before React can render. */
async function pressInOneBatch(controls: Element[]) {
  await act(async () => {
    controls.forEach((control) => fireEvent.press(control));
  });
}

export function doublePress(control: Element) {
  return pressInOneBatch([control, control]);
}

export async function pressCodeButton(name: string, number: number) {
  await fireEventAsync.press(getCodeButton(name, number));
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function typePin(pin: string) {
  return pressInOneBatch(Array.from(pin, (digit) => getButton(digit)));
}

export async function submitPin(pin: string, submitLabel = 'Continue') {
  await typePin(pin);
  await press(submitLabel);
}

export function unlockWithPin(pin = TEST_PIN) {
  return submitPin(pin, 'Unlock');
}

export async function submitWrongPins(count: number) {
  for (let index = 0; index < count; index += 1) {
    await unlockWithPin(OTHER_TEST_PIN);
  }
}

/** Opens the option sheet of the row `title`, and selects `option`. */
export async function selectOption(title: string, option: string) {
  await press(new RegExp(`^${title}, `));
  await press(option, 'radio');
}

export async function openService(name: string) {
  await fireEventAsync.press(getServiceRow(name));
}

export async function pressAndroidBack({ lifecycle }: FakePlatform) {
  await act(async () => {
    if (!lifecycle.pressBack()) {
      emitNavigatorBackPress();
    }
  });
}

export async function setLifecycleState(
  { lifecycle }: FakePlatform,
  state: LifecycleState,
) {
  await act(async () => lifecycle.setState(state));
}

/** Leaves the app for `durationMs`, in which no timer runs, and returns to it. */
export async function suspendApp(platform: FakePlatform, durationMs: number) {
  await setLifecycleState(platform, 'background');
  platform.clock.advanceTime(durationMs);
  await setLifecycleState(platform, 'active');
}

/** Locks the app on whichever screen is open. */
export function lockByTimeout(platform: FakePlatform) {
  return suspendApp(platform, 300_000);
}

export async function launchApp(platform: FakePlatform) {
  await renderAsync(<App platform={platform} />);
}

export async function relaunchApp(platform: FakePlatform) {
  await screen.unmountAsync();
  await launchApp(platform);
}

export async function launchToLockScreen(seed?: VaultSeed) {
  const platform = await createSeededPlatform(seed);
  await launchApp(platform);
  return platform;
}

export async function launchToList(seed?: VaultSeed) {
  const platform = await launchToLockScreen(seed);
  // With biometrics, the automatic prompt has already unlocked the app.
  if (!seed?.hasBiometrics) {
    await unlockWithPin();
  }
  return platform;
}

/** Opens the vault's only service, which is named "Example Mail" by default. */
export async function launchToDetail(
  service: Partial<ServiceSeed> = {},
  seed?: VaultSeed,
) {
  const namedService = { name: 'Example Mail', ...service };
  const platform = await launchToList({ ...seed, services: [namedService] });
  await openService(namedService.name);
  await waitForDoubleTapGuard();
  return platform;
}

export async function launchToAddForm(seed?: VaultSeed) {
  const platform = await launchToList(seed);
  await press('Add service');
  return platform;
}

export async function launchToSettings(seed?: VaultSeed) {
  const platform = await launchToList(seed);
  await press('Settings');
  return platform;
}

/** From the Export screen. Fills in both password fields. */
export async function fillPdfPassword(password = TEST_PDF_PASSWORD) {
  await fillField('PDF password', password);
  await fillField('Repeat password', password);
}

/** Runs the zero-delay timers with which the PDF code yields. */
export function waitForPdfTask() {
  return advanceTime(PDF_TASK_MS);
}

/** From the Export screen. */
export async function exportPdf(buttonName = 'Save PDF') {
  await fillPdfPassword();
  await press(buttonName);
  await waitForPdfTask();
}
