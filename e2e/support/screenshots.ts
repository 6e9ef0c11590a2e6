/** Runs a scenario in each variant, saving PNG files and checking accessibility with axe. */
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { ru } from '../../src/locales/ru';
import { uz } from '../../src/locales/uz';
import { instance } from './environment';
import { expect, test } from './app';

const ALL_VARIANTS = (['uz', 'ru'] as const).flatMap(locale =>
  (['light', 'dark'] as const).flatMap(theme =>
    [390, 320].map(width => ({
      locale,
      theme,
      width,
      name: `${locale}-${theme}-${width}`,
    })),
  ),
);

export interface Scene {
  page: Page;
  locale: 'uz' | 'ru';
  /** Translates a key of the app into the variant's language. */
  t: TFunction;
  /** Saves screenshots/<variant>/<name>.png. */
  capture(name: string): Promise<void>;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(
      violation =>
        violation.impact === 'serious' || violation.impact === 'critical',
    )
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html.slice(0, 200)}`,
      ),
    );
}

/** Select variants with Playwright's `--grep`, such as `--grep ru-dark-320`. */
export function defineScreenshots(
  title: string,
  runScenario: (scene: Scene) => Promise<void>,
): void {
  for (const { locale, theme, width, name: variantName } of ALL_VARIANTS) {
    test.describe(variantName, () => {
      test.use({
        locale,
        colorScheme: theme,
        viewport: { width, height: width === 320 ? 640 : 844 },
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      });

      test(title, async ({ page }) => {
        // The app follows the profile's language, and a seeded profile serves every variant.
        await page.route(`${instance.apiUrl}/me`, async route => {
          const response = await route.fetch();
          await route.fulfill(
            response.status() === 200
              ? { response, json: { ...(await response.json()), locale } }
              : { response },
          );
        });
        const t = await createInstance().init({
          lng: locale,
          resources: { uz: { translation: uz }, ru: { translation: ru } },
          interpolation: { escapeValue: false },
        });
        async function capture(name: string): Promise<void> {
          await page.evaluate(() => document.fonts.ready);
          const violations = await findSeriousViolations(page);
          await page.screenshot({
            path: `screenshots/${variantName}/${name}.png`,
          });
          expect.soft(violations, `Accessibility of ${name}`).toEqual([]);
        }
        await runScenario({ page, locale, t, capture });
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      });
    });
  }
}

/** Leaves matching API requests unanswered, for a loading state. Resolves to the undo function. */
export function stallRequests(
  page: Page,
  pathPattern: RegExp,
): Promise<() => Promise<void>> {
  return interceptRequests(page, pathPattern, () => {});
}

/** Answers matching API requests with status 500. Resolves to the undo function. */
export function failRequests(
  page: Page,
  pathPattern: RegExp,
): Promise<() => Promise<void>> {
  return interceptRequests(page, pathPattern, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Requested failure.' },
    }),
  );
}

async function interceptRequests(
  page: Page,
  pathPattern: RegExp,
  handler: Parameters<Page['route']>[1],
): Promise<() => Promise<void>> {
  const matchesUrl = (url: URL): boolean =>
    url.origin === instance.apiUrl && pathPattern.test(url.pathname);
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}
