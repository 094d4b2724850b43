// In a browser the router takes a covered screen out of the layout, so a long list loses its scroll
// position. A screen under a transparent modal keeps its layout, and is hidden here instead.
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
