// Each line of the sample is a draft that release 1.2 stored, with what that release showed for it
// and saved from it. None may be edited to make this pass.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PAGE_TEXT_FIELDS } from '@/domain/draft/drafts';
import { isFromWebsite, pricesToOffer } from '@/domain/draft/draftView';
import { device } from '../support/device';
import { install, restart, start, withHeldClock } from '../support/storedApp';
import { DESK, LAMP } from './library';

const CASES = readFileSync(join(__dirname, '../fixtures/format-3-drafts.txt'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const SAVED_FIELDS = `name url price currency brand size color category priceComfort status paid
  soldOutOn imagePath pendingImageUrl source`.split(/\s+/);

const filled = (record: object, fields = Object.keys(record)) =>
  Object.fromEntries(
    fields.map((field) => [field, record[field]]).filter(([, value]) => (value ?? '') !== '')
  );

withHeldClock();

test.each(CASES)('the draft of $steps shows and saves the same', async (old) => {
  const { id, imagePath } = old.draft;
  const lamp = { ...LAMP, url: 'https://pine.test/lamp', category: 'Lighting' };
  install({ lists: [DESK], wishes: [lamp], settings: { defaultCurrency: 'EUR' } });
  device.offline = true;
  device.storage.set('wishlist:drafts', JSON.stringify(old.draft));
  if (imagePath) device.putImage(imagePath);
  // The upgraded draft is stored and read once more, as it is after any keystroke.
  const upgrading = await start();
  await upgrading.type(id, {});
  const app = await restart(upgrading);

  const view = app.getDraftView(id);
  expect(filled(view.form)).toEqual(old.shown);
  // A value that the wish had already is the wish's own, and is no longer marked.
  const marked = old.marked.filter((field) => field in old.draft.changes);
  expect(PAGE_TEXT_FIELDS.filter((field) => isFromWebsite(view, field)).sort()).toEqual(marked);
  expect(pricesToOffer(view)).toEqual(old.offered);
  if (old.saved === null) expect(() => app.save(id)).toThrow('but the wish is in');
  else expect(filled(await app.save(id), SAVED_FIELDS)).toEqual(old.saved);
});
