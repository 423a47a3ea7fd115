// Runs a test in each theme, language and size, and inspects screens in them.
import { readFileSync } from 'node:fs';
import { expectAccessible, expectNoSidewaysOverflow, picture, setTextScale } from './app.js';
import { expect, test } from './test.js';

const LOOKS = {
  'light-en': { locale: 'en-GB', colorScheme: 'light' },
  'dark-en': { locale: 'en-GB', colorScheme: 'dark' },
  'light-pt': { locale: 'pt-PT', colorScheme: 'light' },
  'dark-pt': { locale: 'pt-PT', colorScheme: 'dark' },
  // The longer language, at 200% on the narrowest screen.
  'large-pt': { locale: 'pt-PT', viewport: { width: 320, height: 568 }, textScale: 2 },
};

/** Between them, each theme, language and size. The other looks are tagged `@long`, and run with LONG_TESTS=1. */
const USUAL_LOOKS = ['dark-en', 'large-pt'];

const textsIn = (locale) =>
  JSON.parse(
    readFileSync(new URL(`../../mobile-app/i18n/locales/${locale.slice(0, 2)}.json`, import.meta.url)),
  );

const transitionsEnded = () =>
  Promise.allSettled(
    document
      .getAnimations()
      .filter((animation) => animation instanceof CSSTransition)
      .map(({ finished }) => finished),
  );

/** `defineTests` gets the look's `texts`, and `inspect(page, name)`, which checks a loaded screen and pictures it. */
export function inLooks(defineTests) {
  for (const [look, { textScale = 1, ...browser }] of Object.entries(LOOKS)) {
    async function inspect(page, name) {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.evaluate(transitionsEnded);
      await picture(page, `${name}.${look}`);
      await expectAccessible(page);
      await expectNoSidewaysOverflow(page);
    }
    test.describe(look, { tag: USUAL_LOOKS.includes(look) ? [] : '@long' }, () => {
      test.use(browser);
      test.beforeEach(({ page }) => setTextScale(page, textScale));
      defineTests({ inspect, texts: textsIn(browser.locale) });
    });
  }
}
