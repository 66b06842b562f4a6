import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface ErrorTextProps {
  text: string;
  isCentered?: boolean;
}

export function ErrorText({ text, isCentered }: ErrorTextProps): ReactElement {
  useAnnouncement(text);
  return (
    <AppText
      role="alert"
      variant="secondary"
      color="dangerText"
      isCentered={isCentered}
    >
      {text}
    </AppText>
  );
}
