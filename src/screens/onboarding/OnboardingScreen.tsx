import { useState, type ReactElement } from 'react';
import { useUpdateSettings } from '../../components/settings/useUpdateSettings';
import { useBackButton } from '../../hooks/useBackButton';
import { FormatsStep } from './FormatsStep';
import { LockStep } from './LockStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [WelcomeStep, FormatsStep, LockStep];

export function OnboardingScreen(): ReactElement {
  const updateSettings = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  async function completeStep(): Promise<void> {
    if (stepIndex < STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      await updateSettings({ isOnboarded: true });
    }
  }

  useBackButton(showPreviousStep, stepIndex > 0);
  return (
    <Step
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onBack={showPreviousStep}
      onComplete={completeStep}
    />
  );
}
