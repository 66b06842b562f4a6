import { useEffect, useState } from 'react';
import { usePlatform } from '../../contexts/AppContext';
import { MAX_PIN_LENGTH } from '../../lib/limits';

export interface PinInput {
  pin: string;
  rejectionCount: number;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  clear: () => void;
  /** Clears the digits and shakes the dots. */
  reject: () => void;
}

export function usePinInput(): PinInput {
  const { lifecycle } = usePlatform();
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  // A typed PIN must not wait on screen for whoever opens the app next.
  useEffect(
    () =>
      lifecycle.subscribeToState((state) => {
        if (state === 'background') {
          setPin('');
        }
      }),
    [lifecycle],
  );

  return {
    pin,
    rejectionCount,
    appendDigit: (digit) =>
      setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH)),
    deleteDigit: () => setPin((digits) => digits.slice(0, -1)),
    clear: () => setPin(''),
    reject: () => {
      setPin('');
      setRejectionCount((count) => count + 1);
    },
  };
}
