// Libraries call far more native code than the check needs, so the rest succeeds and does nothing.

/** Libraries look for these, and work without them. */
const ABSENT_MODULES =
  /^(Expo(Go|Updates)|EXDev\w+|NativeUnimoduleProxy|NativePerformanceCxx|PlatformLocalStorage|RNC_\w+)$/;

/** An object with the given members. Any other member is a method that does nothing. */
export function withStubs(members: object = {}): object {
  return new Proxy(members, {
    get: (known, name) =>
      name in known || name === 'then' || typeof name === 'symbol'
        ? Reflect.get(known, name)
        : async () => undefined,
  });
}

/** Gives each module by its name, and a stub for any other name. */
export function moduleRegistry(modules: Record<string, object>): object {
  return new Proxy(modules, {
    get: (known, name: string) => (ABSENT_MODULES.test(name) ? null : withStubs(known[name])),
  });
}

export class SilentEmitter {
  addListener = (): object => ({ remove() {} });
  removeListener(): void {}
  removeAllListeners(): void {}
}
