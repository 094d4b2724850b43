import { isLoopback } from '../../preview/guards';
import type { Realm } from './state';
import { SilentEmitter } from './stubs';

/** The native half of expo/fetch. It makes real requests, to this machine only. */
export function fetchModule(realm: Realm): object {
  class NativeResponse extends SilentEmitter {
    reply!: Response;
    get status(): number {
      return this.reply.status;
    }
    get url(): string {
      return this.reply.url;
    }
    get _rawHeaders(): string[][] {
      return [...this.reply.headers];
    }
    async startStreaming(): Promise<Uint8Array> {
      return new realm.Uint8Array(Buffer.from(await this.reply.arrayBuffer()));
    }
  }

  class NativeRequest {
    constructor(private readonly response: NativeResponse) {}
    async start(url: string, { headers }: RequestInit): Promise<void> {
      if (!isLoopback(new URL(url))) throw new Error(`${url} is not on this machine`);
      this.response.reply = await fetch(url, { headers, redirect: 'error' });
    }
    cancel(): void {}
  }

  return { NativeRequest, NativeResponse };
}
