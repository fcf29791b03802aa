import type { LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/commands/chromium';

export const PHONE = { width: 390, height: 844 };

export const BROWSER_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
