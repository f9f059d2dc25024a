/** Runs in the page, and returns one line for each problem of the visible screen. */
export function findLayoutProblems(): string[] {
  const TOLERANCE_PX = 1.5;
  const MIN_TOUCH_TARGET = 44;
  const CONTROLS =
    'input, textarea, [role=button], [role=link], [role=radio], [role=slider], [role=tab]';
  const problems = new Set<string>();

  function listAncestors(element: Element): Element[] {
    const parent = element.parentElement;
    return parent ? [element, ...listAncestors(parent)] : [element];
  }

  /** Inactive tabs and the screen behind a confirmation stay mounted, but aria-hidden. */
  function isShown(element: Element): boolean {
    return (
      element.checkVisibility({opacityProperty: true}) &&
      !listAncestors(element).some(
        ancestor =>
          ancestor.ariaHidden === 'true' &&
          ancestor.clientHeight > innerHeight / 2,
      )
    );
  }

  function hasBrokenWord(node: Text): boolean {
    // An e-mail address, a URL or a package name may break anywhere.
    const prose = node.data.replace(/\S*(@|\/\/)\S*/g, address =>
      ' '.repeat(address.length),
    );
    return [...prose.matchAll(/[\p{L}\d]{2,}/gu)].some(match => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const tops = [...range.getClientRects()]
        .filter(rect => rect.width > 0)
        .map(rect => rect.top);
      // After a soft hyphen, the first rectangle is the hyphen of the line above.
      const isHyphenated = node.data[match.index - 1] === '\u00AD';
      return new Set(tops.slice(Number(isHyphenated))).size > 1;
    });
  }

  /** Compares the text with each box around it that clips or is painted, up to a scroll view. */
  function isOverflowing(element: Element): boolean {
    const text = element.getBoundingClientRect();
    for (const ancestor of listAncestors(element).slice(1)) {
      const style = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      const isBounded =
        style.overflowX === 'hidden' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const excessX = Math.max(box.left - text.left, text.right - box.right);
      const excessY = Math.max(box.top - text.top, text.bottom - box.bottom);
      if (style.overflowX === 'auto') {
        return false;
      }
      if (style.overflowY === 'auto') {
        return excessX > TOLERANCE_PX;
      }
      if (isBounded && Math.max(excessX, excessY) > TOLERANCE_PX) {
        return true;
      }
    }
    return false;
  }

  function auditText(node: Text, element: Element): void {
    const isTruncated =
      !(element instanceof HTMLTextAreaElement) &&
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 3 * TOLERANCE_PX);
    const excerpt = node.data.replace(/\s+/g, ' ').slice(0, 80);
    if (isTruncated) {
      problems.add(`truncated text: ${excerpt}`);
    } else if (hasBrokenWord(node)) {
      problems.add(`line break inside a word: ${excerpt}`);
    } else if (isOverflowing(element)) {
      problems.add(`text outside its box: ${excerpt}`);
    }
  }

  function getTouchSize(control: Element): {width: number; height: number} {
    const {width, height} = control.getBoundingClientRect();
    const hitSlop = window.listReactProps(control).find(props => props.hitSlop)
      ?.hitSlop as number | Record<string, number> | undefined;
    const getSlop = (edge: string) =>
      typeof hitSlop === 'number' ? hitSlop : (hitSlop?.[edge] ?? 0);
    return {
      width: Math.round(width + getSlop('left') + getSlop('right')),
      height: Math.round(height + getSlop('top') + getSlop('bottom')),
    };
  }

  function isPlaceholderTruncated(input: HTMLInputElement): boolean {
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = getComputedStyle(input).font;
    return (
      input.value === '' &&
      context.measureText(input.placeholder).width > input.clientWidth
    );
  }

  function auditControl(control: Element): void {
    const name = control.ariaLabel || control.textContent?.trim();
    const {width, height} = getTouchSize(control);
    if (!name) {
      problems.add(`control without a name: ${control.outerHTML.slice(0, 80)}`);
    }
    // The platform draws a switch, at its own size.
    const isSmall =
      Math.min(width, height) < MIN_TOUCH_TARGET && control.role !== 'switch';
    // One line stands for all the cells of a grid.
    const size = `touch target of ${width} × ${height}`;
    if (isSmall && ![...problems].some(problem => problem.startsWith(size))) {
      problems.add(`${size}: ${name}`);
    }
    if (control.parentElement?.closest(CONTROLS)) {
      problems.add(`control inside another, hidden from VoiceOver: ${name}`);
    }
    if (
      control instanceof HTMLInputElement &&
      isPlaceholderTruncated(control)
    ) {
      problems.add(`truncated placeholder: ${control.placeholder}`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (node.data.trim() !== '' && isShown(node.parentElement!)) {
      auditText(node, node.parentElement!);
    }
  }
  [...document.querySelectorAll(CONTROLS)]
    .filter(
      control => isShown(control) && !control.closest('[aria-hidden=true]'),
    )
    .forEach(auditControl);
  return [...problems];
}
