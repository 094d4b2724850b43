import { lazy, Suspense, type ReactElement } from 'react';

// A browser fetches the importer only when it is opened.
const ImportScreen = lazy(async () => ({
  default: (await import('@/components/import/ImportScreen')).ImportScreen,
}));

export default function ImportRoute(): ReactElement {
  return (
    <Suspense>
      <ImportScreen />
    </Suspense>
  );
}
