import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

export type Scheme = 'light' | 'dark';

const SchemeContext = createContext<Scheme>('light');

/** Listens to the device once for the whole app, where each text and icon would add a listener. */
export function SchemeProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export const useScheme = () => useContext(SchemeContext);
