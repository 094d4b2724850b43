import type { ReactElement } from 'react';
import { NotFound } from '@/components/ui/NotFound';

export default function NotFoundRoute(): ReactElement {
  return <NotFound what="Page" />;
}
