import type { Language } from '@/contract/schemas';
import { en } from '@/lib/i18n/locales/en';
import { vi } from '@/lib/i18n/locales/vi';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import type { AppPage } from './app-page';
import { findAxeViolations, findHorizontalOverflow, findRawText } from './page-checks';
import type { Login, ScreenVisit } from './screen-visits';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORT_HEIGHT = 800;
const MAX_SCREENSHOT_HEIGHT = 1600;

const i18n = createInstance();
void i18n.init({ resources: { vi: { translation: vi }, en: { translation: en } } });

interface InspectorOptions {
  login: Login;
  language: Language;
  widths: number[];
  runsAxe: boolean;
  /** Makes the viewport as tall as the content that would scroll. */
  isFullHeight: boolean;
  onProblem(problem: string): void;
}

/** `desk/<id>/cash-close` as `desk-id-cash-close`. */
function toFileName(path: string): string {
  return path
    .replace(/\?.*/, '')
    .replace(/[\da-f-]{36}/g, 'id')
    .replace(/\/\d{4}-\d\d/, '')
    .replaceAll('/', '-');
}

/** Checks and saves screenshots of a screen, its sheets and its sections, at each width. */
export class ScreenInspector {
  private readonly translate: TFunction;

  constructor(
    private readonly app: AppPage,
    private readonly options: InspectorOptions,
  ) {
    this.translate = i18n.getFixedT(options.language);
  }

  async inspectScreen({ path, sheetButtons = [] }: ScreenVisit): Promise<void> {
    const name = `${this.options.login}-${toFileName(path)}`;
    try {
      await this.app.openPath(path);
      await this.inspectView(name);
      for (const buttonKey of sheetButtons) await this.inspectSheet(name, buttonKey);
      await this.inspectSections(name);
    } catch (error) {
      this.options.onProblem(`${this.options.language}/${name}: ${String(error)}`);
    }
  }

  private async inspectSheet(name: string, buttonKey: ParseKeys): Promise<void> {
    const { page } = this.app;
    await page
      .getByRole('button', { name: this.translate(buttonKey) })
      .first()
      .click();
    const closeButton = page
      .getByRole('dialog')
      .getByRole('button', { name: this.translate('common.close'), exact: true })
      .or(page.getByRole('alertdialog').getByRole('button').last());
    await closeButton.click({ trial: true });
    await this.inspectView(`${name}+${buttonKey}`);
    await closeButton.click();
    await closeButton.waitFor({ state: 'detached' });
  }

  private async inspectSections(name: string): Promise<void> {
    const tabs = this.app.findSectionTabs();
    const selections = await tabs.evaluateAll((elements) =>
      elements.map((tab) => tab.ariaSelected === 'true'),
    );
    for (const [index, isSelected] of selections.entries()) {
      // A section can hide the tabs that were nested in the first one.
      if (isSelected || index >= (await tabs.count())) continue;
      await tabs.nth(index).click();
      await this.inspectView(`${name}+section-${index + 1}`);
    }
  }

  private async inspectView(name: string): Promise<void> {
    const { page, consoleErrors } = this.app;
    const { language, widths, runsAxe, isFullHeight, onProblem } = this.options;
    for (const width of widths) {
      await page.setViewportSize({ width, height: VIEWPORT_HEIGHT });
      await this.app.waitUntilStable();
      const problems = await findHorizontalOverflow(page);
      // The widths of one layout have the same elements and text.
      if (width === widths[0])
        problems.push(...(await findRawText(page)), ...(runsAxe ? await findAxeViolations(page) : []));
      problems.push(...consoleErrors.splice(0).map((message) => `console error: ${message}`));

      const viewName = `${language}-${width}/${name}`;
      if (isFullHeight) await this.expandViewport(width);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${viewName}.png` });
      for (const problem of problems) onProblem(`${viewName}: ${problem}`);
    }
  }

  private async expandViewport(width: number): Promise<void> {
    const { page } = this.app;
    const hiddenHeight = await page.evaluate(() => {
      const scrollViews = [...document.querySelectorAll('div')].filter(
        (element) => getComputedStyle(element).overflowY === 'auto',
      );
      return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
    });
    const hasDialog = (await page.locator('[aria-modal]').count()) > 0;
    if (hiddenHeight === 0 || hasDialog) return;
    await page.setViewportSize({
      width,
      height: Math.min(MAX_SCREENSHOT_HEIGHT, VIEWPORT_HEIGHT + hiddenHeight),
    });
    await this.app.waitUntilStable();
  }
}
