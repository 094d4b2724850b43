// Starts a bundle on a fake phone and uses it as a person would.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { View } from './phone/renderer';
import { createRuntime, type Runtime } from './phone/runtime';
import type { Phone } from './phone/state';
import type { Bundle } from './readBundle';
import {
  accessibleName,
  describeViews,
  fieldValue,
  isControl,
  isEnabled,
  visibleViews,
} from './screen';

const TIMEOUT_MS = 30_000;
const POLL_MS = 20;

/** An accessible name. A string also matches the part before a comma, as in "Price, Lowest first". */
type Name = string | RegExp;

function hasName(view: View, name: Name): boolean {
  const actual = accessibleName(view);
  return typeof name === 'string' ? `${actual},`.startsWith(`${name},`) : name.test(actual);
}

export class App {
  readonly runtime: Runtime;
  readonly errors: unknown[] = [];
  private tree: View[] = [];

  constructor(readonly phone: Phone) {
    this.runtime = createRuntime(phone, {
      onCommit: (views) => (this.tree = views),
      onError: (error) => this.errors.push(error),
    });
  }

  get views(): View[] {
    return visibleViews(this.tree);
  }

  /** Retries `check` until it stops throwing. An error in the app ends the wait at once. */
  async waitFor<Result>(check: () => Result): Promise<Result> {
    const deadline = Date.now() + TIMEOUT_MS;
    for (;;) {
      await sleep(POLL_MS);
      if (this.errors.length > 0) throw this.errors[0];
      try {
        return check();
      } catch (error) {
        if (Date.now() > deadline) throw error;
      }
    }
  }

  private find(description: string, matches: (view: View) => boolean): Promise<View> {
    return this.waitFor(() => this.views.find(matches) ?? assert.fail(`Found no ${description}`));
  }

  see(name: Name): Promise<View> {
    return this.find(`"${name}"`, (view) => hasName(view, name));
  }

  seeField(name: Name, value: string): Promise<View> {
    return this.find(
      `field "${name}" that holds "${value}"`,
      (view) => hasName(view, name) && fieldValue(view) === value
    );
  }

  async tap(name: Name): Promise<void> {
    const control = await this.find(
      `control "${name}" to tap`,
      (view) => isControl(view) && isEnabled(view) && hasName(view, name)
    );
    control.emit('topClick');
  }

  setState(state: 'active' | 'background'): void {
    this.runtime.emit('appStateDidChange', { app_state: state });
  }
}

/**
 * One run of the app, from loading its code to closing it. A failure names the step, and says what
 * was on screen.
 */
export async function runApp(
  bundle: Bundle,
  phone: Phone,
  steps: Record<string, (app: App) => unknown>
): Promise<void> {
  const app = new App(phone);
  const allSteps: typeof steps = {
    'load the bundle': () => app.runtime.load(bundle.code),
    ...steps,
    'leave the app': () => app.setState('background'),
  };
  const onError = (error: unknown): number => app.errors.push(error);
  process.on('unhandledRejection', onError).on('uncaughtException', onError);
  let current = '';
  try {
    for (const [name, step] of Object.entries(allSteps)) {
      current = name;
      await step(app);
      // Gives an error that the step caused the time to surface.
      await app.waitFor(() => undefined);
    }
  } catch (error) {
    assert.fail(
      [
        `The ${bundle.platform} bundle failed to ${current}.`,
        bundle.symbolicate(String((error as Error).stack ?? error)),
        `On screen:\n${describeViews(app.views) || '  nothing'}\n`,
      ].join('\n\n')
    );
  } finally {
    app.runtime.stop();
    process.off('unhandledRejection', onError).off('uncaughtException', onError);
  }
}
