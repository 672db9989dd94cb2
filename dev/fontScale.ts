import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type ScaledSize,
  type TextProps,
} from 'react-native';

import { phoneStore, subscribeToPhoneState } from './phoneStore';

/** The fields of React's tree node that this module reads. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

const LARGE_FONT_SCALE = 1.5;

/**
 * Imitates the system's text size, which react-native-web ignores: it reports a
 * `fontScale` of 1, and drops `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function installFontScale(): void {
  addFontScaleToDimensions();

  const observer = new MutationObserver(updateDocument);
  function updateDocument(): void {
    // The observer must not receive the style changes made here.
    observer.disconnect();
    document.body.querySelectorAll<HTMLElement>('*').forEach(scaleText);
    if (getFontScale() !== 1) {
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['class', 'style'],
      });
    }
  }
  subscribeToPhoneState('isTextLarge', updateDocument);
  updateDocument();
}

function getFontScale(): number {
  return phoneStore.getState().isTextLarge ? LARGE_FONT_SCALE : 1;
}

function addFontScaleToDimensions(): void {
  const { get, addEventListener } = Dimensions;
  // `useWindowDimensions` needs the same object until a value changes.
  const scaledSizes = new WeakMap<ScaledSize, ScaledSize>();

  Dimensions.get = dimension => {
    const size = get(dimension);
    const fontScale = getFontScale();
    let scaledSize = scaledSizes.get(size);
    if (scaledSize?.fontScale !== fontScale) {
      scaledSize = { ...size, fontScale };
      scaledSizes.set(size, scaledSize);
    }
    return scaledSize;
  };

  Dimensions.addEventListener = (type, listener) => {
    const notifyListener = () =>
      listener({
        window: Dimensions.get('window'),
        screen: Dimensions.get('screen'),
      });
    const subscription = addEventListener(type, notifyListener);
    const removeResizeListener = subscription.remove;
    const unsubscribe = subscribeToPhoneState('isTextLarge', notifyListener);
    subscription.remove = () => {
      removeResizeListener();
      unsubscribe();
    };
    return subscription;
  };
}

/** Sets the custom properties with which `phone.css` overrides the element's own metrics. */
function scaleText(element: HTMLElement): void {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false) {
    return;
  }
  const scale = Math.min(
    getFontScale(),
    props.maxFontSizeMultiplier || Infinity,
  );
  const style = StyleSheet.flatten(props.style) ?? {};
  for (const metric of ['fontSize', 'lineHeight'] as const) {
    // The inline value comes first, because a fiber's props can be one render old.
    const points = parseFloat(element.style[metric]) || style[metric];
    element.style.setProperty(
      `--scaled-${metric}`,
      points && scale !== 1 ? `${points * scale}px` : null,
    );
  }
}

/** Returns the props of the `Text` or `TextInput` that rendered `element`, if one did. */
function findTextProps(element: HTMLElement): TextProps | null {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return null;
}
