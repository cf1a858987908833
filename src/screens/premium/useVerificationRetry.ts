import { useState } from 'react';
import type { PremiumStatus } from '../../domain/entitlement';
import { useAppDispatch } from '../../store/hooks';
import { verifySubscription } from '../../store/premiumSlice';

interface VerificationRetry {
  retryVerification(): Promise<void>;
  /** Whether the last retry could not reach the store either. */
  hasFailed: boolean;
}

export function useVerificationRetry(
  onVerified?: (status: PremiumStatus) => void,
): VerificationRetry {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  async function retryVerification(): Promise<void> {
    const { status } = await dispatch(verifySubscription()).unwrap();
    setHasFailed(status === 'unverified');
    if (status !== 'unverified') {
      onVerified?.(status);
    }
  }

  return { retryVerification, hasFailed };
}
