export type BiometryType = 'faceId' | 'touchId' | 'biometrics';

export interface BiometricsAvailability {
  /** `null` when no face or fingerprint is enrolled. */
  biometryType: BiometryType | null;
  /** Whether the phone has any screen lock, a passcode alone included. */
  hasScreenLock: boolean;
}

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
  /** The button with which iOS offers the passcode after a failed scan. */
  passcodeLabel: string;
}

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface BiometricsService {
  getAvailability(): Promise<BiometricsAvailability>;
  /** Shows the system prompt, which offers the device passcode as a fallback. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
