/** Runs in the page, so it can use nothing from outside itself. */
export function layoutFaults() {
  const CONTROLS =
    'input, textarea, button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const topLayer =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  // The map pans, so its pins and names pass under its edge and its buttons.
  const isChecked = element =>
    element.checkVisibility() && !element.closest('[data-testid=offline-map]');
  const controls = [...topLayer.querySelectorAll(CONTROLS)].filter(isChecked);
  const texts = [...topLayer.querySelectorAll('[dir=auto]')].filter(
    text => text.textContent !== '' && isChecked(text),
  );

  const ancestorsOf = ({ parentElement: parent }) =>
    parent ? [parent, ...ancestorsOf(parent)] : [];

  const isSmall = control =>
    Math.min(control.offsetWidth, control.offsetHeight) < 44;

  function isCovered(control) {
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 4];
    // What has been scrolled out of view is not among them.
    const layers = document.elementsFromPoint(x, y);
    return layers.includes(control) && !control.contains(layers[0]);
  }

  /** Out of the screen, or of a control or an outline, in a way that no scrolling mends. */
  function isSpilt(text) {
    const { left, right, bottom } = text.getBoundingClientRect();
    let [scrollsAcross, scrollsDown] = [false, false];
    return ancestorsOf(text).some(around => {
      const { overflowX, overflowY, borderWidth } = getComputedStyle(around);
      scrollsAcross ||= overflowX === 'auto';
      scrollsDown ||= overflowY === 'auto';
      const isEdge =
        around.matches(`body, ${CONTROLS}`) ||
        overflowX === 'hidden' ||
        borderWidth !== '0px';
      const box = isEdge && around.getBoundingClientRect();
      return (
        box &&
        ((!scrollsAcross && (left < box.left - 1 || right > box.right + 1)) ||
          (!scrollsDown && bottom > box.bottom + 1))
      );
    });
  }

  /** A name that may be cut short may also be split. */
  const isWhole = text => getComputedStyle(text).textOverflow !== 'ellipsis';

  function splitsAWord({ firstChild: text }) {
    const word = document.createRange();
    return [...(text.nodeValue ?? '').matchAll(/\b[a-z]{4,12}\b/gi)].some(
      ({ index, 0: { length } }) => {
        word.setStart(text, index);
        word.setEnd(text, index + length);
        const [first, ...rest] = word.getClientRects();
        return rest.some(({ top }) => top !== first.top);
      },
    );
  }

  return [
    ...controls.filter(isSmall).map(one => `Small: ${one.ariaLabel}`),
    ...controls.filter(isCovered).map(one => `Covered: ${one.ariaLabel}`),
    ...texts.filter(isSpilt).map(one => `Spilt: ${one.textContent}`),
    ...texts
      .filter(isWhole)
      .filter(splitsAWord)
      .map(one => `Split: ${one.textContent}`),
  ];
}
