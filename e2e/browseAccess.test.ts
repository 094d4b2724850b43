import { asStored } from '../scripts/samples/records';
import { showcase } from '../scripts/samples/showcase';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import { control, swipe, tap } from './support/steps';

appTest(
  'selecting, swiping and reordering pass axe-core and have 44-point targets',
  async ({ page }) => {
    const auditSheet = async (name) => {
      await tap(page, name);
      await control(page, 'Close').hover();
      await audit(page, name);
      await tap(page, 'Close');
    };
    await tap(page, 'Options for Home office');
    await auditSheet('Reorder lists');

    await tap(page, /^All wishes/);
    await auditSheet('List options');
    await control(page, /^Oak chair,/).click({ delay: 900 });
    await auditSheet('Reorder');
    await tap(page, 'List options');
    await tap(page, 'Compact', 'switch');
    await audit(page, 'compact tiles');
    await tap(page, 'List options');
    await tap(page, 'Select wishes');
    await tap(page, 'Select all');
    await audit(page, 'a selection in the grid');
    for (const name of ['Status', 'Move', 'Category', 'Delete', 'More']) await auditSheet(name);
    await tap(page, 'Show as list');
    await audit(page, 'a selection in the list');

    await tap(page, 'Stop selecting');
    await swipe(page, 'Oak chair');
    await control(page, 'Pause').hover();
    await audit(page, 'a swiped row');
  },
  {
    viewport: { width: 320, height: 568 },
    reducedMotion: 'reduce',
    localStorage: asStored(showcase(new Date().toISOString().slice(0, 10))),
  }
);
