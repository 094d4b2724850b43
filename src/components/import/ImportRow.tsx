import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Rows';
import { openImport } from './openImport';

export function ImportRow(): ReactElement {
  return (
    <Row
      icon="download-outline"
      label="Import a list"
      hint="From a spreadsheet or a note"
      onPress={() => openImport()}
    />
  );
}
