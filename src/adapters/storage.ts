/** Synchronous, so that the first render already has the stored state. Not for secrets. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface RefreshTokenStorage {
  /** True when the server keeps the token in an HttpOnly cookie, so the app never receives it. */
  usesCookie: boolean;
  load(): Promise<string | null>;
  save(refreshToken: string): Promise<void>;
  clear(): Promise<void>;
}
