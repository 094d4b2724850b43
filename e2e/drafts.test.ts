import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { pngOf } from './support/shop';
import {
  addByHand,
  choosePhoto,
  control,
  countImageFiles,
  doubleTap,
  field,
  onDesk,
  pictureSize,
  save,
  sees,
  seesNo,
  settles,
  shows,
  storedRecords,
  tap,
} from './support/steps';

appTest(
  'an untouched editor closes at once, and a changed one asks first',
  async ({ page }) => {
    await addByHand(page);
    await tap(page, 'Close');
    await sees(page, 'Add your first wish');

    await addByHand(page);
    await field(page, 'Name').fill('Lamp');
    await tap(page, 'Close');
    await tap(page, 'Keep editing');
    assert.equal(await field(page, 'Name').inputValue(), 'Lamp');
    await tap(page, 'Close');
    await tap(page, 'Discard');
    await sees(page, 'Add your first wish');
    assert.deepEqual(await storedRecords(page, 'drafts'), []);
  },
  onDesk()
);

appTest(
  "the browser's Back button asks too",
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Lamp');
    await page.goBack();
    await tap(page, 'Discard');
    await sees(page, 'Add your first wish');

    await addByHand(page);
    await field(page, 'Name').fill('Lamp');
    await page.goBack();
    await tap(page, 'Keep editing');
    await save(page);
    await tap(page, 'Back');
    await shows(page, ['Lamp']);
  },
  onDesk()
);

appTest(
  "an answer to the browser's Back button does not race the way back to the editor",
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Lamp');
    const editor = page.url();
    await page.evaluate('history.forward = () => setTimeout(() => history.go(1), 1000)');
    await page.goBack();
    await control(page, 'Discard').waitFor();
    assert.equal(page.url(), editor);

    await tap(page, 'Discard');
    await sees(page, 'Add your first wish');
  },
  onDesk()
);

appTest(
  'the question does not move once it is there, so no tap slips off its answer',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Lamp');
    await page.evaluate(`window.tops = new Set();
      new MutationObserver(() => {
        const sheet = document.querySelector('[role=dialog]');
        if (sheet) tops.add(sheet.getBoundingClientRect().top);
      }).observe(document.body, { subtree: true, childList: true, attributes: true });`);
    await page.goBack();
    await page.locator('[role=dialog][style*="opacity: 1"]').waitFor();

    assert.equal(await page.evaluate('tops.size'), 1);
  },
  onDesk()
);

appTest(
  'a draft outlives the app, with its picture and its mistakes',
  async ({ page, newTab }) => {
    await addByHand(page);
    await tap(page, 'Add picture');
    await choosePhoto(page, pngOf());
    await pictureSize(page, "The wish's picture");
    await field(page, 'Name').fill('Lamp');
    await field(page, 'Price').fill('1.299');
    await settles(async () => (await storedRecords(page, 'drafts'))[0]?.changes.price, '1.299');
    await page.close();

    const again = await newTab();
    await sees(again, "You were adding “Lamp” and haven't saved it yet.");
    await tap(again, 'Continue');
    assert.equal(await field(again, 'Price').inputValue(), '1.299');
    await field(again, 'Price').fill('12.99');
    await save(again);
    await pictureSize(again, 'Picture of Lamp');
    await tap(again, 'Back');
    await control(again, 'Desk, 1 wish').waitFor();
    await seesNo(again, 'Continue');
  },
  onDesk()
);

appTest(
  'Discard leaves the old picture and no stray file',
  async ({ page }) => {
    await tap(page, /^Lamp,/);
    await tap(page, 'Edit');
    await tap(page, 'Add picture');
    await choosePhoto(page, pngOf({ width: 100, height: 100 }));
    await pictureSize(page, "The wish's picture");
    await save(page);

    await tap(page, 'Edit');
    await tap(page, /^Change picture/);
    await choosePhoto(page, pngOf({ width: 200, height: 200 }));
    await settles(() => pictureSize(page, "The wish's picture"), [200, 200]);
    await tap(page, 'Close');
    await tap(page, 'Discard');
    assert.deepEqual(await pictureSize(page, 'Picture of Lamp'), [100, 100]);
    await settles(() => countImageFiles(page), 1);
  },
  onDesk([{ name: 'Lamp' }])
);

appTest(
  'the second tap of a double tap does not act on what the first one brought',
  async ({ page }) => {
    await doubleTap(page, 'Add wish');
    await tap(page, 'Enter manually');
    await field(page, 'Name').fill('Lamp');
    await doubleTap(page, 'Save');
    await control(page, 'Edit').waitFor();
    assert.equal((await storedRecords(page)).length, 1);
    assert.equal(await page.getByRole('dialog').count(), 0);
  },
  onDesk()
);

appTest(
  'coming back to a changed editor asks nothing',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Another stool');
    await field(page, 'Link').fill('https://pine.test/stool');
    await tap(page, 'Open that wish');
    await tap(page, 'Back');
    await save(page);
    await sees(page, 'Another stool');
  },
  onDesk([{ name: 'Stool', url: 'https://pine.test/stool' }])
);

appTest(
  'with storage full, Save says so and keeps the form',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Lamp');
    await page.evaluate(() => {
      for (let size = 2 ** 22, key = 0; size >= 1; key += 1) {
        try {
          localStorage.setItem(`filler${key}`, 'x'.repeat(size));
        } catch {
          size /= 2;
        }
      }
    });
    await tap(page, 'Save');
    await sees(page, /^Couldn't save/);
    await page.evaluate(() => localStorage.removeItem('filler0'));
    await save(page);
    await sees(page, 'Lamp');
  },
  onDesk()
);

appTest(
  "a second tab keeps the first one's wishes",
  async ({ page, newTab }) => {
    const second = await newTab('/list/all');
    for (const [tab, name] of [
      [page, 'First'],
      [second, 'Second'],
    ] as const) {
      await addByHand(tab);
      await field(tab, 'Name').fill(name);
    }
    for (const tab of [page, second]) {
      await save(tab);
      await tap(tab, 'Back');
    }
    await shows(page, ['Second', 'First']);
    await second.reload();
    await shows(second, ['Second', 'First']);
  },
  onDesk()
);
