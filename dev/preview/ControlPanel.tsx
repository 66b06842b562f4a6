import { useEffect, useReducer } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { TEST_PDF_PASSWORD, TEST_PIN } from '../credentials';
import { createDemoVault } from '../demoVault';
import type { FakePlatform } from '../fakes/createFakePlatform';

const REFRESH_INTERVAL_MS = 250;

function Group({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  values: Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string>({
  label,
  values,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {values.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** Drives the fakes. They are mutable and emit no events, so the panel polls them. */
export function ControlPanel({
  platform,
}: {
  platform: FakePlatform;
}): ReactElement {
  const {
    biometrics,
    clipboard,
    clock,
    database,
    keyStore,
    lifecycle,
    notifier,
    pdfExporter,
    screenGuard,
  } = platform;
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const isActive = lifecycle.getState() === 'active';
  const relaunchApp = (): void => location.reload();

  return (
    <aside aria-label="Control panel" onChange={refresh} onClick={refresh}>
      <h1>Control panel</h1>
      <p>
        Demo PIN <code>{TEST_PIN}</code>, test PDF password{' '}
        <code>{TEST_PDF_PASSWORD}</code>
      </p>
      <Group title="App">
        <button
          onClick={() => void createDemoVault(platform).then(relaunchApp)}
        >
          Load demo vault
        </button>
        <button onClick={() => void database.deleteFile().then(relaunchApp)}>
          Reinstall
        </button>
        <button onClick={relaunchApp}>Relaunch</button>
        <button
          onClick={() => lifecycle.setState(isActive ? 'background' : 'active')}
        >
          {isActive ? 'Send to background' : 'Bring to foreground'}
        </button>
      </Group>
      <Group title="Clock">
        {[10, 35, 300].map((seconds) => (
          <button
            key={seconds}
            onClick={() => clock.advanceTime(seconds * 1000)}
          >
            Advance {seconds} s
          </button>
        ))}
        <button
          onClick={() => {
            clock.rebootDevice();
            relaunchApp();
          }}
        >
          Reboot
        </button>
      </Group>
      <Group title="System">
        <Select
          label="Biometric sensor"
          values={['fingerprint', 'face', 'none']}
          value={biometrics.availableType ?? 'none'}
          onChange={(type) =>
            Object.assign(biometrics, {
              availableType: type === 'none' ? null : type,
            })
          }
        />
        <Select
          label="Biometric outcome"
          values={['success', 'failed', 'cancelled', 'invalidated']}
          value={biometrics.outcome}
          onChange={(outcome) => Object.assign(biometrics, { outcome })}
        />
        <Select
          label="Notification permission"
          values={['undetermined', 'granted', 'denied']}
          value={notifier.permission}
          onChange={(permission) => Object.assign(notifier, { permission })}
        />
        <Select
          label="File dialog outcome"
          values={['saved', 'cancelled', 'failed']}
          value={pdfExporter.outcome}
          onChange={(outcome) => Object.assign(pdfExporter, { outcome })}
        />
      </Group>
      <Group title="Faults">
        <button onClick={() => database.failWrite()}>Fail next write</button>
        <button
          onClick={() => Object.assign(keyStore, { shouldFailNextRead: true })}
        >
          Fail next key store read
        </button>
        <button
          onClick={() =>
            Object.assign(screenGuard, { shouldFailNextCall: true })
          }
        >
          Fail next screen guard call
        </button>
      </Group>
      <Group title="Clipboard">
        <textarea
          aria-label="Device clipboard"
          placeholder="Empty. Type here to copy from another app."
          value={clipboard.getText()}
          onChange={(event) => clipboard.setText(event.target.value)}
        />
      </Group>
      <Group title="Delivered notifications">
        <ul aria-label="Delivered notifications">
          {notifier.messages.map((message, index) => (
            <li key={index}>{message}</li>
          ))}
        </ul>
      </Group>
    </aside>
  );
}
