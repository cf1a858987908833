import { useEffect, type ReactElement } from 'react';
import { useAnnouncer } from '../hooks/useAnnouncer';
import { Banner, type BannerProps } from './Banner';

/** Says why an action failed, also to VoiceOver, which ignores live regions. */
export function FailureBanner(props: Omit<BannerProps, 'tone'>): ReactElement {
  const announceMessage = useAnnouncer();
  useEffect(
    () => announceMessage(props.message),
    [announceMessage, props.message],
  );
  return <Banner {...props} tone="error" />;
}
