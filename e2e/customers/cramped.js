import { doubleTextSize } from '../support/accessibility.js';
import { expect } from '../support/test.js';

export const LONG_NAME = 'Kahvecioğlu Hacı Abdurrahman Efendi Mahdumları Kurukahvecisi';
export const LONG_TITLE = 'Közde çifte kavrulmuş Türk kahvesi ve fıstıklı lokum tabağı';

/** Options for `openApp`: the least room that a screen gets, in the longer of the two languages. */
export const CRAMPED = { viewport: { width: 320, height: 640 }, locale: 'tr-TR', prepare: doubleTextSize };

/** No words and no button of the screen on top may pass its sides. */
export async function expectNothingCutOff(page) {
  const findCutOff = (elements, width) =>
    elements
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > width + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  const shown = page.locator('[dir=auto], button, input').filter({ visible: true });
  await expect.poll(() => shown.evaluateAll(findCutOff, CRAMPED.viewport.width)).toEqual([]);
}
