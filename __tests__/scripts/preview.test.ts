import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { readPage } from '@/services/metadata/reader';
import { readPreviewSettings, startPreview, type Preview } from '../../scripts/preview/server';
import { settingsOnLoopback } from './previewSettings';

let preview: Preview;
beforeAll(async () => {
  preview = await startPreview(settingsOnLoopback);
});
afterAll(() => preview.close());

/** Unlike fetch, this sends the path and the Host exactly as given. */
async function ask(path: string, host?: string): Promise<IncomingMessage> {
  const request = get(preview.origin, { path, headers: host ? { host } : {} });
  const [response] = await once(request, 'response');
  return response;
}

const statusOf = async (path: string, host?: string) => (await ask(path, host)).resume().statusCode;

it.each(['/', '/wish/42', '/list/all?sort=price'])('serves the app at %s', async (path) => {
  const response = await fetch(preview.origin + path);
  expect(response.headers.get('content-type')).toMatch(/^text\/html/);
  expect(await response.text()).toContain('The app');
});

it('serves files with their type, and a missing file as missing', async () => {
  const response = await fetch(`${preview.origin}/_expo/entry.css`);
  expect(response.headers.get('content-type')).toMatch(/^text\/css/);
  expect(await statusOf('/_expo/gone.js')).toBe(404);
});

it.each(['/../../../package.json', '/..%2f..%2f..%2fpackage.json', '/%E0%A4%A.js'])(
  'serves no file from outside the build at %s',
  async (path) => expect(await text(await ask(path))).toMatch(/^(Not found)?$|The app/)
);

it('answers only to its own name', async () => {
  const { port } = new URL(preview.origin);
  expect(await statusOf('/', `localhost:${port}`)).toBe(200);
  expect(await statusOf('/', `other.test:${port}`)).toBe(403);
  expect(await statusOf('/', '127.0.0.1:1')).toBe(403);
});

it('has a sample shop whose details and picture load', async () => {
  const url = preview.sampleUrl;
  const page = await fetch(url);
  const bytes = new Uint8Array(await page.arrayBuffer());
  const details = await readPage({ bytes, contentType: page.headers.get('content-type'), url });

  expect(details).toMatchObject({
    title: 'Heron Desk Lamp',
    price: 89,
    currency: 'EUR',
    imageUrl: `${preview.origin}/sample-shop/desk-lamp.png`,
  });
  expect((await fetch(String(details.imageUrl))).headers.get('content-type')).toBe('image/png');
});

it('says what to run when there is no build', () =>
  expect(startPreview({ ...settingsOnLoopback, dist: __dirname })).rejects.toThrow('build:web'));

it('takes its settings from the environment', () => {
  expect(readPreviewSettings({})).toEqual({ dist: 'dist', port: 8080, loopbackOnly: false });
  expect(
    readPreviewSettings({ PREVIEW_DIST: 'dist-b', PORT: '0', PREVIEW_LOOPBACK_ONLY: '1' })
  ).toEqual({
    dist: 'dist-b',
    port: 0,
    loopbackOnly: true,
  });
});
