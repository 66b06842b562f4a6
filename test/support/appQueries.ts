import { screen } from '@testing-library/react-native';

export type Element = ReturnType<typeof screen.getByRole>;

export function getLabel({ props }: Element): string {
  return props['aria-label'] ?? props.accessibilityLabel ?? '';
}

/** Matches the label only. The `name` option of `getByRole` also matches inner text. */
export function queryControls(role: string, name: string | RegExp) {
  return screen.queryAllByRole(role).filter((control) => {
    const label = getLabel(control);
    return typeof name === 'string' ? label === name : name.test(label);
  });
}

export function getControl(role: string, name: string | RegExp) {
  const [control, ...otherControls] = queryControls(role, name);
  if (!control || otherControls.length > 0) {
    throw new Error(
      `Expected one ${role} named ${name}, found: ${getLabels(role).join(' | ')}`,
    );
  }
  return control;
}

export function getButton(name: string | RegExp) {
  return getControl('button', name);
}

/** The labels of all controls with `role`, in reading order. */
export function getLabels(role: string, name = /^/) {
  return queryControls(role, name).map(getLabel);
}

/** A button of the code row with the displayed `number`. */
export function getCodeButton(name: string, number: number) {
  const button = queryControls('button', name).find(
    ({ props }) => props.accessibilityHint === `Code ${number}`,
  );
  if (!button) {
    throw new Error(`Code ${number} has no button named ${name}`);
  }
  return button;
}

const SERVICE_ROW_LABEL = /, \d+ of \d+ remaining, /;

export function getServiceRowLabels() {
  return getLabels('button', SERVICE_ROW_LABEL);
}

export function getServiceRow(name: string) {
  const label = getServiceRowLabels().find((text) =>
    text.startsWith(`${name}, `),
  );
  return getButton(label ?? name);
}

/** The detail screen's counts and status, such as "4 of 5 remaining, OK". */
export function getMeterLabel() {
  return getLabel(getControl('progressbar', /remaining/));
}

/** The text inside `node`, with each line break as a space. */
export function getText(node: Element | string): string {
  return typeof node === 'string'
    ? node.replaceAll('\n', ' ')
    : node.children.map(getText).join('');
}

export function getHeadings() {
  return screen.queryAllByRole('heading').map(getText);
}

/** The errors and toasts on screen. */
export function getAlerts() {
  return screen.queryAllByRole('alert').map(getText);
}

export function getHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** Every text and string prop that is mounted, hidden elements included. */
export function getMountedText() {
  return getHostElements()
    .flatMap(({ props, children }) => [...Object.values(props), ...children])
    .filter((value) => typeof value === 'string')
    .join('\n');
}
