import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export function runExpo(...args: string[]): void {
  execFileSync(process.execPath, ['--import', 'tsx', join(__dirname, '../expo.ts'), ...args], {
    stdio: 'inherit',
  });
}
