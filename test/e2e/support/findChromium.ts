import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}
