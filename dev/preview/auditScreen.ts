const CONTROL_SELECTOR = `button, a[href], input, textarea, [role=button], [role=link], [role=tab],
  [role=radio], [role=checkbox], [role=switch], [role=menuitem], [tabindex="0"]`;
/** Screens beneath the top one, decorations, and what the map library draws. */
const IGNORED_SELECTOR = '[aria-hidden=true], [inert], .maplibregl-map';
const MIN_TARGET_SIZE = 44;
/** A translation key, an enum value, or a failed interpolation. */
const RAW_TEXT = /^[a-z]\w+(\.[a-z]\w+)+$|\b[a-z]+(_[a-z]+)+\b|\{\{|\bundefined\b|\bNaN\b/;

function listVisibleElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) && !element.closest(IGNORED_SELECTOR),
  );
}

/** Icon glyphs, which are private-use characters, do not count as a name. */
function getName(element: Element): string {
  return (element.ariaLabel ?? element.textContent ?? '').replace(/\p{Co}/gu, '').trim();
}

function describeElement(element: Element): string {
  return `${element.role ?? element.localName} "${getName(element).slice(0, 40)}"`;
}

function auditControl(control: HTMLElement): string[] {
  // A text field is pressed through its frame.
  const target = control.matches('input, textarea') ? control.parentElement : control;
  const { offsetWidth, offsetHeight } = target ?? control;
  const findings: string[] = [];
  if (!getName(control)) findings.push(`no name: ${describeElement(control)}`);
  if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE) {
    findings.push(`small target (${offsetWidth}x${offsetHeight}): ${describeElement(control)}`);
  }
  return findings;
}

function isInHorizontalScroller(element: Element | null): boolean {
  if (!element) return false;
  const isScroller = /auto|scroll/.test(getComputedStyle(element).overflowX);
  return isScroller || isInHorizontalScroller(element.parentElement);
}

function isOverflowing(element: HTMLElement): boolean {
  const { left, right } = element.getBoundingClientRect();
  return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
}

/** Samples the distress button's centre and edges with all content scrolled to its end. */
function listCoveredControls(): Element[] {
  const [button] = listVisibleElements('[data-testid=distress-button]');
  if (!button) return [];
  const scrollers = listVisibleElements('div')
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map((element) => ({ element, scrollTop: element.scrollTop }));
  for (const { element } of scrollers) element.scrollTop = element.scrollHeight;

  const { x, y, width, height } = button.getBoundingClientRect();
  const ratios = [0.1, 0.5, 0.9];
  const controls = ratios
    .flatMap((column) =>
      ratios.map((row) => document.elementsFromPoint(x + width * column, y + height * row)),
    )
    .map((stack) => stack.find((element) => !button.contains(element)))
    .flatMap((element) => element?.closest(CONTROL_SELECTOR) ?? [])
    // A backdrop or a map stays reachable around the button.
    .filter(
      (control) =>
        !control.closest(IGNORED_SELECTOR) && control.clientHeight < window.innerHeight / 3,
    );

  for (const { element, scrollTop } of scrollers) element.scrollTop = scrollTop;
  return controls;
}

/** Lists the visible screen's accessibility and layout faults, one line each. */
export function auditScreen(): string[] {
  const controls = listVisibleElements(CONTROL_SELECTOR);
  const texts = listVisibleElements('[dir=auto]');
  const findings = [
    ...controls.flatMap(auditControl),
    ...[...controls, ...texts].flatMap((element) => [
      ...(RAW_TEXT.test(getName(element)) ? [`raw text: ${describeElement(element)}`] : []),
      ...(isOverflowing(element) ? [`overflow: ${describeElement(element)}`] : []),
    ]),
    ...listCoveredControls().map((control) => `under distress: ${describeElement(control)}`),
  ];
  return [...new Set(findings)];
}
