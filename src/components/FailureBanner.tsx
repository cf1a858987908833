import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncer';
import { Banner, type BannerProps } from './Banner';

/** Says why an action failed, also to VoiceOver, which ignores live regions. */
export function FailureBanner(props: Omit<BannerProps, 'tone'>): ReactElement {
  useAnnouncement(props.message);
  return <Banner {...props} tone="error" />;
}
