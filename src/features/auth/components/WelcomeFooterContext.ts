import { createContext, type ReactNode } from 'react';

/** Content that the entry point places below the sign-in card. */
export const WelcomeFooterContext = createContext<ReactNode>(null);
