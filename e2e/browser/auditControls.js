import { MIN_TARGET_SIZE } from '@stoopside/mobile/styles/theme.js';

// Runs inside the page.
function listControlProblems(minTargetSize) {
  const controls = document.querySelectorAll(
    '[role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=link], input, textarea',
  );
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // Icon glyphs are private-use characters, which a screen reader cannot announce.
      const { textContent } = control.labels?.[0] ?? control;
      const label = control.ariaLabel || textContent.replace(/\p{Co}/gu, '').trim();
      const { offsetWidth: width, offsetHeight: height } = control;
      if (!label) {
        return [`A ${width} × ${height} control has no label`];
      }
      return Math.min(width, height) < minTargetSize
        ? [`The control "${label}" is only ${width} × ${height}`]
        : [];
    });
}

/** Resolves to a description of each visible control that has no label or is under 44 pt. */
export function auditControls(page) {
  return page.evaluate(listControlProblems, MIN_TARGET_SIZE);
}
