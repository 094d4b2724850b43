import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { downloadPicture } from '@/services/images/download';
import { imageFiles } from '@/services/images/files';
import { device, encodePicture } from '../../support/device';

const PICTURE = encodePicture({ width: 2400, height: 1200 });
const PADDED = Buffer.concat([PICTURE, Buffer.alloc(10 * 1024 * 1024, ' ')]);

const REPLIES: Record<string, (response: ServerResponse) => void> = {
  '/lamp': (response) => response.end(PICTURE),
  '/moved': (response) => response.writeHead(302, { location: '/lamp' }).end(),
  '/huge': (response) => response.end(PADDED),
  '/vector': (response) => response.setHeader('content-type', 'image/svg+xml').end('<svg/>'),
  '/pixel': (response) => response.end(encodePicture({ width: 1, height: 1 })),
  '/page': (response) => response.end('<html>'),
  '/empty': (response) => response.end(),
  '/missing': (response) => response.writeHead(404).end(PICTURE),
  '/hanging': (response) => response.flushHeaders(),
};

let accepted: string | undefined;
const server = createServer((request, response) => {
  accepted = request.headers.accept;
  REPLIES[request.url ?? '']?.(response);
});

function download(path: string, signal = new AbortController().signal): Promise<string> {
  const { port } = server.address() as AddressInfo;
  return downloadPicture(`http://127.0.0.1:${port}${path}`, signal);
}

beforeAll((done) => void server.listen(0, '127.0.0.1', done));
afterAll(() => void server.close().closeAllConnections());
beforeEach(device.reset);
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('one request stores a shrunk picture, in a format that phones decode', async () => {
  const name = await download('/lamp');

  expect(device.image(name)).toEqual({ width: 1200, height: 600 });
  expect(device.requests).toHaveLength(1);
  expect(device.temporaryFiles()).toEqual([]);
  expect(accepted).toMatch(/^image\/webp/);
  expect(accepted).not.toMatch(/avif|svg/);
});

test('a redirect is followed', async () => {
  expect([await download('/moved')]).toEqual(device.imageNames());
});

test.each(['/huge', '/vector', '/pixel', '/page', '/empty', '/missing'])(
  '%s leaves no file',
  async (path) => {
    await expect(download(path)).rejects.toThrow();
    expect(device.files.size).toBe(0);
  }
);

test('an address that is no web link makes no request', async () => {
  const { signal } = new AbortController();

  await expect(downloadPicture('file:///a.jpg', signal)).rejects.toThrow();
  expect(device.requests).toEqual([]);
});

test('a picture that hangs is given up after 15 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const onFailure = jest.fn();
  download('/hanging').catch(onFailure);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalled();
});

test('Cancel while the picture is being stored leaves no file', async () => {
  const cancel = new AbortController();
  const { add } = imageFiles;
  jest.spyOn(imageFiles, 'add').mockImplementation((uri, extension) => {
    cancel.abort();
    return add(uri, extension);
  });

  await expect(download('/lamp', cancel.signal)).rejects.toThrow('cancelled');
  expect(device.files.size).toBe(0);
});
