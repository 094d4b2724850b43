// Does the app's main job on a real phone bundle. Jest sees neither what Metro leaves out nor its
// lazy loading, and a browser runs other files.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { runApp, type App } from './driver';
import { listFolder, PICKED_FOLDER, readFile } from './phone/fileSystem';
import { createPhone, launchUrl, type Phone } from './phone/state';
import type { Bundle } from './readBundle';
import { accessibleName, pictureUri } from './screen';
import { LAMP, LAMP_PICTURE, TEAPOT, type Product } from './shop';

const WORKBOOK = '__tests__/fixtures/workbooks/libreoffice.xlsx';
/** The workbook gives its currency only in a number format. */
const IMPORTED_WISH = /^Steel kettle & lid, .*GBP/;
const NOTIFEE = { event: 'app.notifee.notification-event', pressed: 1, delivered: 3 };

const openApp = (app: App): void => app.runtime.showApp();

function seeCells(app: App, testID: 'wish-tile' | 'wish-row', products: Product[]): Promise<void> {
  return app.waitFor(() => {
    const cells = app.views.filter(({ props }) => props.testID === testID);
    // Cells are recycled, so their order is in their positions and not in the tree.
    cells.sort(
      ({ props: a }, { props: b }) =>
        Number(a.top) - Number(b.top) || Number(a.left) - Number(b.left)
    );
    assert.deepEqual(
      cells.map((cell) => accessibleName(cell).split(', ')[0]),
      products.map(({ name }) => name)
    );
  });
}

async function seeLampPicture(app: App): Promise<void> {
  const uri = pictureUri(await app.see(LAMP.name)) ?? assert.fail('The cell has no picture');
  assert.ok(readFile(app.phone, uri).equals(LAMP_PICTURE), "The picture is not the shop's");
}

async function saveFilledEditor(app: App, { name, price }: Product): Promise<void> {
  await app.seeField('Name', name);
  await app.seeField('Price', price);
  await app.tap('Save');
  await app.see('Edit');
}

async function viewPicture(app: App): Promise<void> {
  await app.tap(`Picture of ${LAMP.name}`);
  await app.see('Zoom in');
  await app.tap('Close');
  await app.tap('Back');
}

async function sortAndSwitchLayout(app: App): Promise<void> {
  await app.tap('Lists');
  await app.tap('All wishes');
  await seeCells(app, 'wish-tile', [TEAPOT, LAMP]);
  await app.tap(/^Sort:/);
  await app.tap('Price');
  await seeCells(app, 'wish-tile', [LAMP, TEAPOT]);
  await app.tap('Show as list');
  await seeCells(app, 'wish-row', [LAMP, TEAPOT]);
}

function checkIosListProps({ views }: App): void {
  const screen = views.findLast(({ type }) => type === 'RNSScreen');
  assert.equal(screen?.props.fullScreenSwipeEnabled, 'false', "Going back takes a row's swipe");
  const picture = views.find((view) => view.props.source);
  assert.ok(picture?.props.enforceEarlyResizing, "A cell's picture is decoded at full size");
}

/** With scenes, iOS reports even the tap that started the app as an event, and in no other way. */
async function tapReminder(app: App): Promise<void> {
  const lines = [...app.phone.storage.values()].flatMap((value) => value.split('\n'));
  const { id } = JSON.parse(lines.find((line) => line.includes(LAMP.name)) ?? '{}');
  const notification = { data: { wishId: id, fireAt: new Date().toISOString() } };
  app.runtime.emit(NOTIFEE.event, { type: NOTIFEE.pressed, detail: { notification } });
  await app.see(`Picture of ${LAMP.name}`);
  await app.tap('Back');
}

async function importWorkbook(app: App): Promise<void> {
  app.phone.fileToPick = { name: 'wishes.xlsx', bytes: readFileSync(WORKBOOK) };
  await app.tap('Settings');
  await app.tap(/^Import/);
  await app.tap('Choose a file');
  await app.tap(/^Import \d+ wishes/);
  await app.tap('Not now');
  await app.tap('Lists');
  await app.tap('All wishes');
  await app.see(IMPORTED_WISH);
}

async function backUp(app: App): Promise<void> {
  await app.tap('Settings');
  await app.tap('Back up now');
  await app.tap('Save to a folder');
  await app.see('Backup saved.');
}

async function restore(app: App, oldPhone: Phone): Promise<void> {
  const [backup = ''] = listFolder(oldPhone, PICKED_FOLDER);
  app.phone.fileToPick = { name: 'backup.zip', bytes: readFile(oldPhone, backup) };
  await app.tap('Restore from a backup');
  await app.tap('Restore');
  await app.tap('All wishes');
  for (const name of [TEAPOT.name, IMPORTED_WISH]) await app.see(name);
  await seeLampPicture(app);
}

export async function checkMainJob(bundle: Bundle, shopOrigin: string): Promise<void> {
  const phone = createPhone(bundle.platform);
  const share = ({ path }: Product): void => {
    const shareType = phone.platform === 'ios' ? 'url' : 'text';
    phone.shared = [{ value: shopOrigin + path, shareType }];
  };

  share(LAMP);
  await runApp(bundle, phone, {
    'start on a fresh install': openApp,
    'save a link that was shared with the app closed': (app) => saveFilledEditor(app, LAMP),
    'show its picture': viewPicture,
    'save a link that was shared with the app running': async (app) => {
      app.setState('background');
      share(TEAPOT);
      app.runtime.emit('url', { url: launchUrl(phone) });
      app.setState('active');
      await saveFilledEditor(app, TEAPOT);
      await app.tap('Back');
    },
    'change the sort and the layout': sortAndSwitchLayout,
    'set up the list for iOS': (app) => phone.platform === 'ios' && checkIosListProps(app),
  });

  await runApp(bundle, phone, {
    'start again': (app) => {
      // Android can start the app with no screen, to say that a reminder was delivered.
      if (phone.platform === 'android')
        app.runtime.runHeadlessTask(NOTIFEE.event, { type: NOTIFEE.delivered, detail: {} });
      openApp(app);
    },
    'keep the wishes, the sort and the layout': async (app) => {
      await app.tap('All wishes');
      await seeCells(app, 'wish-row', [LAMP, TEAPOT]);
      await seeLampPicture(app);
    },
    'open a wish from its reminder': tapReminder,
    'import a workbook': importWorkbook,
    'back up': backUp,
  });

  await runApp(bundle, createPhone(bundle.platform), {
    'start on a new phone': openApp,
    'restore the backup': (app) => restore(app, phone),
    // Last, so that no step above is helped by a module that would not have run by then.
    'run every other module': (app) => bundle.appModuleIds.forEach(app.runtime.requireModule),
  });
}
