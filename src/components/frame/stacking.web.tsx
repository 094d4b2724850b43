// In a browser the router takes a covered screen out of the layout, and a long list then measures
// itself as empty and loses its place. Under a transparent modal it stays, and is hidden here.
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

export const presentation = 'transparentModal';

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <HiddenWhenCovered>{children}</HiddenWhenCovered>;
}

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}
