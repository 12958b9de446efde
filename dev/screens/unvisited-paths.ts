import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { HOME_PATHS } from '@/app/home-paths';
import type { ScreenVisit } from './screen-visits';

const SCREEN_TABLE_DIRECTORY = 'app/_screens';

/** Reads the screen tables as text, because importing them would load React Native. */
function listStackPaths(): string[] {
  return readdirSync(SCREEN_TABLE_DIRECTORY).flatMap((fileName) => {
    const source = readFileSync(path.join(SCREEN_TABLE_DIRECTORY, fileName), 'utf8');
    return source.match(/(?<=path: ')[^']+/g) ?? [];
  });
}

function listHomePaths(): string[] {
  return Object.values(HOME_PATHS).flatMap((home) => {
    if (typeof home === 'string') return home;
    return Object.values(home.screens).map((tabPath) =>
      'path' in home ? `${home.path}/${tabPath}` : tabPath,
    );
  });
}

/** The deep-link patterns of the registered screens that none of `visits` opens. */
export function listUnvisitedPaths(visits: readonly ScreenVisit[]): string[] {
  return [...listHomePaths(), ...listStackPaths()].filter((registeredPath) => {
    // A parameter is an id or a month, so `employees/new` does not count as `employees/:id`.
    const pattern = new RegExp(`^${registeredPath.replace(/:\w+/g, '[\\da-f-]+')}(\\?|$)`);
    return !visits.some((visit) => pattern.test(visit.path));
  });
}
