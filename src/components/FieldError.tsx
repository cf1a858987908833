import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

export interface FieldErrorProps extends Pick<AppTextProps, 'align'> {
  message: string;
}

export function FieldError({ message, align }: FieldErrorProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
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
