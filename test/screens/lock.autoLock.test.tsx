import { act, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../src/App';
import {
  advanceTime,
  fillField,
  launchToDetail,
  launchToList,
  launchToLockScreen,
  lockByTimeout,
  pauseNextAppCall,
  press,
  pressAndroidBack,
  setLifecycleState,
  suspendApp,
  unlockWithPin,
} from '../support/appActions';
import { getAnnouncements } from '../support/appEnvironment';
import { createCodeValues, createSeededPlatform } from '../support/appPlatform';
import {
  getHeadings,
  getLabels,
  getMeterLabel,
  getMountedText,
  getServiceRowLabels,
} from '../support/appQueries';

const SEED = { services: [{ name: 'Example Mail' }] };
const LOCK_HEADINGS = ['Enter your PIN'];

/** Starts a touch on the first heading, as the responder system's capture phase does. */
async function touchScreen() {
  const [heading] = screen.getAllByRole('heading');
  await act(async () => {
    for (let element = heading.parent; element; element = element.parent) {
      element.props.onStartShouldSetResponderCapture?.({ nativeEvent: {} });
    }
  });
}

describe('the idle timeout', () => {
  test('is one minute by default', async () => {
    await launchToList(SEED);

    await advanceTime(59_000);
    expect(getServiceRowLabels()).toHaveLength(1);
    await advanceTime(1500);
    expect(getHeadings()).toEqual(LOCK_HEADINGS);
  });

  test.each([
    ['a touch', () => touchScreen()],
    ['typing', () => fillField('Search services', 'mail')],
  ])('restarts on %s', async (_description, interact) => {
    await launchToList(SEED);
    await advanceTime(40_000);

    await interact();
    await advanceTime(40_000);

    expect(getServiceRowLabels()).toHaveLength(1);
  });

  test('restarts on a touch in a sheet', async () => {
    await launchToDetail();
    await press('More actions');
    await advanceTime(40_000);

    await touchScreen();
    await advanceTime(40_000);

    expect(getLabels('button')).toContain('Delete service');
  });

  test('records a touch without rendering', async () => {
    const platform = await createSeededPlatform({
      ...SEED,
      hasBiometrics: true,
    });
    const onRender = jest.fn();
    await renderAsync(
      <Profiler id="app" onRender={onRender}>
        <App platform={platform} />
      </Profiler>,
    );
    await advanceTime(1000);
    expect(onRender).toHaveBeenCalled();
    onRender.mockClear();

    await touchScreen();
    await advanceTime(1000);

    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('leaving the foreground', () => {
  test.each(['inactive', 'background'] as const)(
    'covers the vault while the app is %s',
    async (state) => {
      const platform = await launchToList(SEED);

      await setLifecycleState(platform, state);

      expect(screen.getByLabelText('Sparekey')).toBeOnTheScreen();
      expect(getLabels('button')).toEqual([]);
    },
  );

  test('stays unlocked after a short absence', async () => {
    const platform = await launchToList(SEED);

    await suspendApp(platform, 59_000);

    expect(getServiceRowLabels()).toHaveLength(1);
  });

  test('is locked on return when the timeout passed while no timer ran', async () => {
    const platform = await launchToList(SEED);

    await suspendApp(platform, 61_000);

    expect(getHeadings()).toEqual(LOCK_HEADINGS);
  });
});

describe('while locked', () => {
  test('keeps no name, code or toast mounted', async () => {
    const platform = await launchToDetail({ accountLabel: 'work login' });
    await press('Use next code');

    await lockByTimeout(platform);

    expect(getMountedText()).not.toMatch(
      /Example Mail|work login|code-1001|Copied/,
    );
  });

  // The app has no tap handler, so a tap only brings it to the foreground.
  test('a notification tap reaches no vault content', async () => {
    const platform = await launchToDetail({ codes: createCodeValues(4) });
    await press('Use next code');
    expect(platform.notifier.messages).toEqual([
      'A service has 3 backup codes left',
    ]);
    await setLifecycleState(platform, 'background');
    platform.clock.advanceTime(61_000);

    await setLifecycleState(platform, 'active');

    expect(getHeadings()).toEqual(LOCK_HEADINGS);
    expect(getMountedText()).not.toMatch(/Example Mail|code-100/);
  });

  test('Android Back reaches no vault screen', async () => {
    const platform = await launchToDetail();
    await lockByTimeout(platform);

    await pressAndroidBack(platform);

    expect(getHeadings()).toEqual(LOCK_HEADINGS);
  });
});

test('"Lock now" clears a copied code at once', async () => {
  const { clipboard } = await launchToDetail();
  await press('Copy code 1');
  await press('Back');

  await press('Lock now');

  expect(clipboard.getText()).toBe('');
});

test('unlocking returns to the locked screen, with codes masked and Back working', async () => {
  const platform = await launchToDetail();
  await press('Reveal code 1');
  await lockByTimeout(platform);

  await unlockWithPin();

  expect(getMeterLabel()).toBe('5 of 5 remaining, OK');
  expect(getMountedText()).not.toContain('code-1001');
  await pressAndroidBack(platform);
  expect(getServiceRowLabels()).toHaveLength(1);
});

describe('a lock during a call in flight', () => {
  test('cancels an unlock that outlasts the timeout', async () => {
    const platform = await launchToLockScreen(SEED);
    const resumeDerivation = pauseNextAppCall(
      platform.crypto,
      'derivePbkdf2Key',
    );
    await unlockWithPin();

    await lockByTimeout(platform);
    await resumeDerivation();

    expect(getHeadings()).toEqual(LOCK_HEADINGS);
    expect(getLabels('status')).toEqual(['0 digits entered']);
  });

  test.each(['Reveal code 1', 'Copy code 1', 'Use next code'])(
    'drops the result of "%s"',
    async (buttonName) => {
      const platform = await launchToDetail();
      const resumeQuery = pauseNextAppCall(platform.database, 'query');
      await press(buttonName);

      await lockByTimeout(platform);
      await resumeQuery();

      expect(getHeadings()).toEqual(LOCK_HEADINGS);
      expect(getMountedText()).not.toContain('code-1001');
      expect(getAnnouncements().join()).not.toContain('1 0 0 1');
      expect(platform.clipboard.getText()).toBe('');
    },
  );

  test('drops a list that was loading, and loads it again after unlock', async () => {
    const platform = await launchToLockScreen(SEED);
    const resumeDerivation = pauseNextAppCall(
      platform.crypto,
      'derivePbkdf2Key',
    );
    await unlockWithPin();
    const resumeQuery = pauseNextAppCall(platform.database, 'query');
    await resumeDerivation();
    expect(getLabels('progressbar')).toEqual(['Loading services']);

    await lockByTimeout(platform);
    await resumeQuery();
    expect(getMountedText()).not.toContain('Example Mail');

    await unlockWithPin();
    expect(getServiceRowLabels()).toHaveLength(1);
  });
});
