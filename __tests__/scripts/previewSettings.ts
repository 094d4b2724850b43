import { join } from 'node:path';
import type { PreviewSettings } from '../../scripts/preview/server';

export const settingsOnLoopback: PreviewSettings = {
  dist: join(__dirname, '../fixtures/web-build'),
  port: 0,
  loopbackOnly: true,
};
