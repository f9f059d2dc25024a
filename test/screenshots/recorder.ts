import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {Locator, Page} from '@playwright/test';

import {findLayoutProblems} from './layoutAudit';
import {
  applyTheme,
  enlargeText,
  installPropReader,
  resetText,
  revealElement,
  waitUntilSettled,
} from './pageScripts';
import {BASE_VARIANT, getSelectedVariants, type Variant} from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

/** Saves the current state in each variant, with `anchor` scrolled into view. */
export type CaptureState = (state: string, anchor?: Locator) => Promise<void>;

interface Recorder {
  captureState: CaptureState;
  /** Prints the flow's layout problems, and writes them beside its pictures. */
  writeReports(): void;
}

export async function createRecorder(
  page: Page,
  flow: string,
  locale: string,
): Promise<Recorder> {
  const outputs = getSelectedVariants()
    .filter(variant => variant.locale === locale)
    .map(variant => ({
      variant,
      directory: path.join(OUTPUT_DIRECTORY, variant.name, flow),
      firstFileByProblem: new Map<string, string>(),
    }));
  for (const {directory} of outputs) {
    rmSync(directory, {recursive: true, force: true});
    mkdirSync(directory, {recursive: true});
  }
  await page.addInitScript(installPropReader);
  let stateCount = 0;
  let currentThemeId = BASE_VARIANT.themeId;

  async function applyVariant(variant: Variant): Promise<void> {
    await page.evaluate(resetText);
    await page.setViewportSize(variant.viewport);
    await page.evaluate(
      fontScale => window.deviceControls.setFontScale(fontScale),
      variant.fontScale,
    );
    if (variant.themeId !== currentThemeId) {
      await page.evaluate(applyTheme, variant.themeId);
      currentThemeId = variant.themeId;
    }
    await page.evaluate(waitUntilSettled);
    if (variant.fontScale !== 1) {
      await page.evaluate(enlargeText, variant.fontScale);
      await page.evaluate(waitUntilSettled);
    }
  }

  return {
    async captureState(state, anchor) {
      await anchor?.waitFor();
      stateCount += 1;
      const fileName = `${String(stateCount).padStart(2, '0')}-${state}.png`;
      for (const {variant, directory, firstFileByProblem} of outputs) {
        await applyVariant(variant);
        if (anchor) {
          await anchor.evaluate(revealElement);
          await page.evaluate(waitUntilSettled);
        }
        await page.screenshot({path: path.join(directory, fileName)});
        for (const problem of await page.evaluate(findLayoutProblems)) {
          if (!firstFileByProblem.has(problem)) {
            firstFileByProblem.set(problem, fileName);
          }
        }
      }
      await applyVariant(BASE_VARIANT);
    },
    writeReports() {
      for (const {variant, directory, firstFileByProblem} of outputs) {
        const report = [...firstFileByProblem]
          .map(
            ([problem, fileName]) =>
              `${variant.name}/${flow}/${fileName}: ${problem}\n`,
          )
          .join('');
        writeFileSync(path.join(directory, 'problems.txt'), report);
        process.stdout.write(report);
      }
    },
  };
}
