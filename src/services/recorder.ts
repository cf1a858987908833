export interface Recording {
  /** The audio as a value that `FormData.append` accepts. */
  file: Blob | { uri: string; name: string; type: string };
  deleteFile(): Promise<void>;
}

export interface RecordingProgress {
  durationMs: number;
  /** Input level in dBFS: 0 is the maximum, and -160 is silence. */
  levelDecibels: number;
}

export interface RecorderService {
  start(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  stop(): Promise<Recording>;
}

export interface PermissionsService {
  /** Shows the system prompt if the user has not decided yet. */
  requestMicrophone(): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
}
