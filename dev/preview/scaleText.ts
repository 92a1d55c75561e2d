import type { TextProps } from 'react-native';

type ScalingProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit'
>;

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: ScalingProps | null;
}

const UNSCALED_TEXT_SELECTOR = ':is([dir=auto], span, input, textarea):not([data-scaled])';

/** react-native-web drops the scaling props, so they are read from the element's components. */
function getScalingProps(element: HTMLElement): ScalingProps {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  let props: ScalingProps = {};
  for (let owner = fiber?.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
    props = { ...owner.memoizedProps, ...props };
  }
  return props;
}

/** Imitates the system's text size on the mounted text. */
export function scaleText(fontScale: number): void {
  const elements = document.querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR);
  // Measured before any change, because nested text inherits its size.
  const texts = [...elements].map((element) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    return { element, fontSize, lineHeight, fontFamily, ...getScalingProps(element) };
  });
  for (const { element, fontSize, lineHeight, fontFamily, ...props } of texts) {
    element.dataset.scaled = '';
    if (props.allowFontScaling === false || !fontFamily.includes('Heebo')) continue;
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  for (const { element, adjustsFontSizeToFit } of texts) {
    if (!adjustsFontSizeToFit || element.scrollWidth <= element.clientWidth) continue;
    const ratio = (element.clientWidth - 1) / element.scrollWidth;
    element.style.fontSize = `calc(${element.style.fontSize} * ${ratio})`;
  }
}
