/** Runs in the page. Lists small touch targets, cut text and overlapping text on the top layer. */
export function findLayoutProblems() {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const listVisible = selector =>
    [...root.querySelectorAll(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const problems = [];

  for (const control of listVisible('button, input, [role=radio], [role=switch]')) {
    if (control.offsetWidth < 44 || control.offsetHeight < 44) {
      problems.push(`Target under 44 by 44: ${control.ariaLabel}`);
    }
  }

  const texts = listVisible('[dir=auto]:not(input)');
  for (const text of texts) {
    const box = text.getBoundingClientRect();
    const container = (text.closest('button') ?? document.body).getBoundingClientRect();
    // Only the unit's name in a result row may be ellipsized.
    const isUnitName = text.matches('[data-testid^=result-value] + * > :first-child');
    const isEllipsized = text.scrollWidth > text.clientWidth + 1 && !isUnitName;
    if (isEllipsized || box.left < container.left - 1 || box.right > container.right + 1) {
      problems.push(`Cut text: ${text.textContent}`);
    }
  }

  function getTextBox(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const isClipped = getComputedStyle(element).overflowX === 'hidden';
    return (isClipped ? element : range).getBoundingClientRect();
  }

  // Text that is scrolled out of its list lies under other text, so compare within a control only.
  for (const [index, first] of texts.entries()) {
    for (const second of texts.slice(index + 1)) {
      const [a, b] = [first, second].map(getTextBox);
      const overlapWidth = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const overlapHeight = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      const isSameControl = first.closest('[role]') === second.closest('[role]');
      if (isSameControl && overlapWidth > 1 && overlapHeight > 1) {
        problems.push(`Overlap: ${first.textContent} and ${second.textContent}`);
      }
    }
  }
  return problems;
}
