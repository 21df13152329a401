import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEMO_TIME_ZONE } from '../../dev/demo/generatorContext.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const LOCALES = { en: 'en-GB', es: 'es-VE' };

/** Browser context options by screen size. */
export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
  desktop: { viewport: { width: 1360, height: 860 }, hasTouch: false },
  narrow: { viewport: { width: 320, height: 640 }, hasTouch: true },
};

export const DEFAULT_CONTEXT_OPTIONS = { ...DEVICES.phone, locale: LOCALES.en, timezoneId: DEMO_TIME_ZONE };

function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => PATH.split(path.delimiter).map((directory) => path.join(directory, name)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    CHROMIUM_PATH
      ? `CHROMIUM_PATH is invalid: ${CHROMIUM_PATH} does not exist.`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}

export const getLaunchOptions = () => ({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });
