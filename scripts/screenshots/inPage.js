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
  const measured = [...document.body.querySelectorAll('*')]
    .filter((element) => !element.closest('[aria-hidden=true], svg, a[role=tab]'))
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
  for (const { element, fontFamily, fontSize, lineHeight } of measured) {
    const limit = limits.find(
      (style) => style.fontFamily === fontFamily && `${style.fontSize}px` === fontSize,
    );
    const factor = Math.min(scale, limit?.most ?? scale);
    element.style.fontSize = `calc(${fontSize} * ${factor})`;
    element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
  }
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
