export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  id: string;
  title: string;
  body: string;
}

export interface PushChannel {
  register(token: string): Promise<void>;
  /** Returns the function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  permissionState(): Promise<PermissionState>;
}
