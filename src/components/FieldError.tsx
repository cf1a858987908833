import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncer';
import { AppText, type AppTextProps } from './AppText';

export interface FieldErrorProps extends Pick<AppTextProps, 'align'> {
  message: string;
}

export function FieldError({ message, align }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <AppText
      role="alert"
      variant="caption"
      weight="medium"
      color="negative"
      align={align}
    >
      {message}
    </AppText>
  );
}
