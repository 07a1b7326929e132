import { createContext } from 'react';

/** True inside an iOS modal sheet, which starts below the status bar and covers the tab bar. */
export const SheetContext = createContext(false);
