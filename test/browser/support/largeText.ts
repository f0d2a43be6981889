import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { expect } from './fixtures';

/** Android's largest setting, and the 200% that WCAG asks for. */
const SYSTEM_FONT_SCALE = 2;

/** Runs in the page. Scales each Text and TextInput as React Native does; react-native-web scales neither. */
function observeAndScaleText(systemFontScale: number) {
  // react-native-web gives `dir` to an outermost Text and to a TextInput. A nested Text is a span.
  const ROOT_SELECTOR = '[dir="auto"]';

  function readProps(element: Element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName)) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  function readInheritedProp(element: Element, name: string) {
    const isRoot = element.matches(ROOT_SELECTOR);
    return readProps(element)[name] ?? (isRoot ? undefined : readInheritedProp(element.parentElement, name));
  }

  function getMultiplier(element: Element) {
    if (readInheritedProp(element, 'allowFontScaling') === false) return 1;
    return Math.min(systemFontScale, readInheritedProp(element, 'maxFontSizeMultiplier') || Infinity);
  }

  // In a row, Yoga does not shrink a Text unless told to. A browser does, which would hide an overflow.
  const yogaDefaults = new CSSStyleSheet();
  yogaDefaults.replaceSync(`:where(${ROOT_SELECTOR}) { flex-shrink: 0; min-width: 0; max-width: 100% }`);
  document.adoptedStyleSheets.push(yogaDefaults);

  // A filled animation overrides the computed style, and leaves React's `class` and `style` untouched.
  const overrides = new WeakMap<Element, Animation>();

  function scaleElements(elements: Element[]) {
    for (const element of elements) overrides.get(element)?.cancel();
    const scaledStyles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * getMultiplier(element)}px`;
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    elements.forEach((element, index) =>
      overrides.set(element, element.animate([scaledStyles[index]], { fill: 'forwards' })),
    );
  }

  new MutationObserver((records) => {
    const roots = records.flatMap(({ target, addedNodes }) => [
      (target as Element).closest?.(ROOT_SELECTOR) ?? [],
      ...[...addedNodes]
        .filter((node) => node instanceof Element)
        .map((node) => (node.matches(ROOT_SELECTOR) ? node : [...node.querySelectorAll(ROOT_SELECTOR)])),
    ]);
    const connectedRoots = [...new Set(roots.flat())].filter((root) => root.isConnected);
    scaleElements(connectedRoots.flatMap((root) => [root, ...root.querySelectorAll('span')]));
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['class', 'style'] });
}

/** Makes `useWindowDimensions` report the scale. react-native-web has the constant 1, and no setter. */
export async function overrideReportedFontScale(page: Page) {
  await page.route('**/_expo/static/js/**', (route) => {
    const script = readFileSync(`dev/dist${new URL(route.request().url()).pathname}`, 'utf8');
    return route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: script.replaceAll('{fontScale:1,', `{fontScale:${SYSTEM_FONT_SCALE},`),
    });
  });
}

/** Emulates a phone's large text setting from the next navigation on. */
export async function emulateLargeText(page: Page) {
  await page.addInitScript(observeAndScaleText, SYSTEM_FONT_SCALE);
  await overrideReportedFontScale(page);
}

/** Runs in the page. Returns one message for each fault of the topmost screen or dialog. */
function listLayoutFaults(): string[] {
  const TOLERANCE_PX = 2;
  const scope = document.querySelector('[role="dialog"]') ?? document.body;
  const listVisible = (selector: string) =>
    [...scope.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-hidden="true"], [inert]'),
    );
  const listAncestors = (element: Element): Element[] =>
    element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];

  /** True when `text` extends past a box that clips it or paints behind it, before any box that scrolls. */
  function isOutsideContainer(text: HTMLElement, axis: 'X' | 'Y') {
    const [start, end] = axis === 'X' ? ['left', 'right'] : ['top', 'bottom'];
    const glyphs = new Range();
    glyphs.selectNodeContents(text);
    // A font's glyph boxes can be higher than its line.
    const bounds = (axis === 'X' ? glyphs : text).getBoundingClientRect();
    let hasBackground = false;
    for (const ancestor of listAncestors(text)) {
      const style = getComputedStyle(ancestor);
      if (['auto', 'scroll'].includes(style[`overflow${axis}`])) return false;
      const isNearestBackground = !hasBackground && style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      hasBackground ||= isNearestBackground;
      if (!isNearestBackground && style[`overflow${axis}`] === 'visible') continue;
      const box = ancestor.getBoundingClientRect();
      if (bounds[start] < box[start] - TOLERANCE_PX || bounds[end] > box[end] + TOLERANCE_PX) return true;
    }
    return false;
  }

  function isTruncated(text: HTMLElement) {
    const { overflowY, lineHeight } = getComputedStyle(text);
    const hasHiddenLine =
      overflowY !== 'visible' && text.scrollHeight - text.clientHeight > parseFloat(lineHeight) / 2;
    return hasHiddenLine || text.scrollWidth - text.clientWidth > TOLERANCE_PX;
  }

  function hasSplitWord(text: HTMLElement) {
    const nodes = [...text.childNodes].filter((node) => node instanceof Text);
    return nodes.some((node) =>
      [...node.data.matchAll(/[\p{L}\d]+/gu)].some((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  }

  function isReachable(control: HTMLElement) {
    const scrollPositions = listAncestors(control).map(
      (box) => [box, box.scrollLeft, box.scrollTop] as const,
    );
    control.scrollIntoView({ block: 'center', inline: 'center' });
    // A finger cannot scroll a box whose overflow is hidden.
    for (const [box, left, top] of scrollPositions) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === 'hidden') box.scrollLeft = left;
      if (overflowY === 'hidden') box.scrollTop = top;
    }
    const { x, y, width, height } = control.getBoundingClientRect();
    const isHit = control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    for (const [box, scrollLeft, scrollTop] of scrollPositions) Object.assign(box, { scrollLeft, scrollTop });
    return isHit;
  }

  const textFaults = listVisible('[dir="auto"]:not(:empty)').flatMap((text) =>
    Object.entries({
      'outside its container': isOutsideContainer(text, 'X') || isOutsideContainer(text, 'Y'),
      truncated: isTruncated(text),
      'split inside a word': hasSplitWord(text),
    })
      .filter(([, isFaulty]) => isFaulty)
      .map(([fault]) => `${fault}: ${text.textContent}`),
  );
  const controlFaults = listVisible('input, [role="button"], [role="radio"], [role="tab"]')
    .filter((control) => control.ariaDisabled !== 'true' && !control.closest('[aria-label="Play area"]'))
    .filter((control) => !isReachable(control))
    .map((control) => `unreachable: ${control.ariaLabel}`);
  return [...textFaults, ...controlFaults];
}

/** Expects all text to be whole and every control to be reachable. */
export async function expectIntactLayout(page: Page, screenName: string) {
  await page.evaluate(() =>
    document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
      .forEach((animation) => animation.finish()),
  );
  const faults = await page.evaluate(listLayoutFaults);
  expect.soft(faults, screenName).toEqual([]);
}
