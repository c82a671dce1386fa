// Each of these is sent to the browser as text, so it can use nothing from outside itself.

/** How much taller the window must be for nothing to scroll. */
export function hiddenHeight() {
  const layer = document.querySelector('[aria-modal=true]') ?? document;
  const scrollers = [...layer.querySelectorAll('*')].filter(
    (element) =>
      element === document.documentElement || getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** A phone's text size setting. It leaves alone icons, avatars, drawings and the tab bar. */
export function scaleText({ scale, limits }) {
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(sheet);

  function ruleFor(element) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const limit = limits.find(
      (style) => style.fontFamily === fontFamily && `${style.fontSize}px` === fontSize,
    );
    const factor = Math.min(scale, limit?.most ?? scale);
    element.dataset.scaled = `${fontSize} ${lineHeight} ${factor}`;
    return `[data-scaled="${element.dataset.scaled}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  }

  function scaleAll() {
    sheet.replaceSync('');
    const rules = [...document.body.querySelectorAll('*')]
      .filter((element) => !element.closest('[aria-hidden=true], svg, a[role=tab]'))
      .map(ruleFor);
    sheet.replaceSync([...new Set(rules)].join(''));
  }

  scaleAll();
  // The app answers large text with other layouts, whose words must be large too.
  const changes = { subtree: true, childList: true, attributeFilter: ['style'] };
  new MutationObserver(scaleAll).observe(document.body, changes);
}

/** Resolves once the page has been drawn, and has done whatever its new sizes set off. */
export async function redrawn() {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
}

/** Words that cross a side of the window, or of a panel that is drawn around them. */
export function spilledText() {
  const isDrawn = (style) =>
    style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderLeftWidth !== '0px';
  const isMeantToRunOn = (style) =>
    style.overflowX === 'auto' || style.textOverflow === 'ellipsis' || style.width === '1px';

  function spills(node) {
    const range = new Range();
    range.selectNode(node);
    // A line may end in a space, which hangs over the edge unseen.
    const slack = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
    const { left, right, width } = range.getBoundingClientRect();
    for (let parent = node.parentElement; parent && width > 0; parent = parent.parentElement) {
      const [style, box] = [getComputedStyle(parent), parent.getBoundingClientRect()];
      if (isMeantToRunOn(style)) return false;
      if (isDrawn(style) && (left < box.left - slack || right > box.right + slack)) return true;
    }
    return false;
  }

  return [...document.body.querySelectorAll('*')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text && node.data.trim() && spills(node))
    .map((node) => node.data);
}

/** The names of the controls that are narrower or lower than `least`. */
export function smallTargets(least) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const controls = `a, button, input, select, summary, textarea, ${roles.map((role) => `[role=${role}]`)}`;
  return [...document.querySelectorAll(controls)]
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Each word that starts on one line and ends on another, with its whole width in `ems`. */
export function brokenWords() {
  const isInline = (element) => getComputedStyle(element).display === 'inline';
  // A search marks part of a word, so one word can lie in several nodes.
  const lettersIn = (node) => {
    if (node instanceof Text) return node.data.split('').map((sign, at) => ({ node, at, sign }));
    return node instanceof Element && isInline(node) ? lettersOf(node) : [{ sign: ' ' }];
  };
  const lettersOf = (element) => [...element.childNodes].flatMap(lettersIn);

  function boxOf({ node, at }) {
    const range = new Range();
    range.setStart(node, at);
    range.setEnd(node, at + 1);
    return range.getBoundingClientRect();
  }

  function brokenIn(block) {
    const letters = lettersOf(block);
    const em = parseFloat(getComputedStyle(block).fontSize);
    const text = letters.map(({ sign }) => sign).join('');
    return [...text.matchAll(/[\p{L}\p{N}]+/gu)].flatMap(({ 0: word, index }) => {
      const boxes = letters.slice(index, index + word.length).map(boxOf);
      const ems = boxes.reduce((sum, { width }) => sum + width, 0) / em;
      return boxes.at(-1).top - boxes[0].top > em / 2 ? { word, ems } : [];
    });
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility() && !isInline(element))
    .flatMap(brokenIn);
}

/** The texts that a limit on their lines cuts short. */
export function cutTexts() {
  function isCut(element) {
    const { textOverflow, webkitLineClamp, fontSize } = getComputedStyle(element);
    if (webkitLineClamp !== 'none') {
      return element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    }
    return textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth;
  }
  return [...document.body.querySelectorAll('*')].filter(isCut).map((cut) => cut.textContent);
}

/** What one-line fields show only in part, with each field's `share` of the window's width. */
export function clippedValues() {
  // A date field hides its overflow from scripts, so a copy is left to take the width it needs.
  function neededWidth(field) {
    const copy = field.cloneNode(true);
    copy.value = field.value;
    copy.style.cssText += 'position:fixed; width:auto; max-width:none; field-sizing:content';
    field.after(copy);
    const { offsetWidth } = copy;
    copy.remove();
    return offsetWidth;
  }

  return [...document.querySelectorAll('input:not([type=file]), select')]
    .filter((field) => field.checkVisibility() && neededWidth(field) > field.offsetWidth + 1)
    .map((field) => ({
      shown: field.selectedOptions?.[0].text ?? (field.value || field.placeholder),
      isTyped: ['text', 'email', 'search'].includes(field.type) && field.value !== '',
      share: field.offsetWidth / window.innerWidth,
    }));
}
