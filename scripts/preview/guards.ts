import type { IncomingMessage } from 'node:http';

/** Judged by the name alone, so that a refused host is never looked up. */
export function isLoopback({ hostname }: URL): boolean {
  return /^(localhost|\[::1\]|127(\.\d+){3})$/.test(hostname);
}

/** False for a site that has pointed its own name at this machine. */
export function namesThisServer({ headers, socket }: IncomingMessage): boolean {
  const [, name, port = '80'] = /^([^:]+)(?::(\d+))?$/.exec(headers.host ?? '') ?? [];
  return (name === '127.0.0.1' || name === 'localhost') && Number(port) === socket.localPort;
}

/** Browsers put an Origin on every POST, and no page can choose its own. */
export function postedByOwnPage({ method, headers }: IncomingMessage): boolean {
  return method === 'POST' && headers.origin === `http://${headers.host}`;
}
