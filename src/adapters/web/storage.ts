import type { RefreshTokenStorage } from '../storage';

/** The server sets and clears an HttpOnly cookie, so scripts have nothing to store. */
export const refreshTokenStorage: RefreshTokenStorage = {
  usesCookie: true,
  load: async () => null,
  save: async () => {},
  clear: async () => {},
};
