// Opens every screen of every test login on the sample chain, saves it to screenshots/ and reports its defects.
// Filters, each repeatable: --login partner, --language vi, --width 360, --path finance (part of a deep link).
// --full-height also captures what would scroll. --keep-database reuses the sample chain between runs of one day.
import { parseArgs } from 'node:util';
import { toInstant, toLocalDate } from '@/contract/rules/time';
import { languageSchema } from '@/contract/schemas';
import { findChromium } from '@/scripts/find-chromium';
import { runMain } from '@/server/run-main';
import { type Browser, chromium } from '@playwright/test';
import { openAppPage } from './app-page';
import { type SampleServer, startSampleServer } from './sample-server';
import { ScreenInspector } from './screen-inspector';
import { listScreenVisits, type Login, type ScreenVisit } from './screen-visits';
import { listUnvisitedPaths } from './unvisited-paths';

const DATABASE_NAME = 'senlam_screens';
/** In mid-afternoon the board holds finished, running and upcoming visits. */
const TIME_OF_DAY = '14:40';
const PHONE_WIDTHS = [360, 390];
const TABLET_WIDTHS = [1280];
const PHONE_ONLY_LOGINS: Login[] = ['anonymous', 'customer'];
const WORKER_COUNT = 2;

const { values: options } = parseArgs({
  options: {
    login: { type: 'string', multiple: true },
    language: { type: 'string', multiple: true, default: ['vi', 'en'] },
    width: { type: 'string', multiple: true },
    path: { type: 'string', multiple: true, default: [''] },
    'full-height': { type: 'boolean', default: false },
    'keep-database': { type: 'boolean', default: false },
  },
});
const languages = languageSchema.array().parse(options.language);
let problemCount = 0;

function reportProblem(problem: string): void {
  problemCount += 1;
  console.error(problem);
}

/** The selected widths, grouped by layout. */
function listLayouts(login: Login): number[][] {
  const layouts = PHONE_ONLY_LOGINS.includes(login) ? [PHONE_WIDTHS] : [PHONE_WIDTHS, TABLET_WIDTHS];
  return layouts
    .map((widths) => widths.filter((width) => options.width?.includes(String(width)) ?? true))
    .filter((widths) => widths.length > 0);
}

/** The language is a setting of the account, so one login's languages cannot run in parallel. */
async function walkLogin(
  browser: Browser,
  server: SampleServer,
  login: Login,
  allVisits: ScreenVisit[],
): Promise<void> {
  const visits = allVisits.filter(({ path }) => options.path.some((part) => path.includes(part)));
  const isSelected = options.login?.includes(login) ?? true;
  if (!isSelected || visits.length === 0) return;

  for (const language of languages) {
    for (const widths of listLayouts(login)) {
      const app = await openAppPage(browser, server, login, language);
      const inspector = new ScreenInspector(app, {
        login,
        language,
        widths,
        // axe is the slowest check, and its findings do not depend on the language.
        runsAxe: language === languages[0],
        isFullHeight: options['full-height'],
        onProblem: reportProblem,
      });
      for (const visit of visits) await inspector.inspectScreen(visit);
      await app.page.close();
      console.log(`Walked ${visits.length} screens as ${login} in ${language} at ${widths.join(' and ')} px`);
    }
  }
}

async function walkLogins(server: SampleServer): Promise<void> {
  const visitsByLogin = listScreenVisits(server.ids);
  for (const path of listUnvisitedPaths(Object.values(visitsByLogin).flat())) {
    reportProblem(`${path}: a registered screen that dev/screens/screen-visits.ts does not visit`);
  }

  const browser = await chromium.launch({ executablePath: findChromium() });
  const queue = Object.keys(visitsByLogin) as Login[];
  async function runWorker(): Promise<void> {
    for (let login = queue.shift(); login; login = queue.shift())
      await walkLogin(browser, server, login, visitsByLogin[login]);
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker)).finally(() => browser.close());
}

runMain(async () => {
  const server = await startSampleServer({
    databaseName: DATABASE_NAME,
    now: toInstant(toLocalDate(Date.now()), TIME_OF_DAY),
    keepsDatabase: options['keep-database'],
  });
  await walkLogins(server).finally(server.stop);
  console.log(`Problems found: ${problemCount}`);
  process.exitCode = problemCount === 0 ? 0 : 1;
});
