import { useRef } from 'react';

/**
 * A native input ignores a new `value` once a later key has been pressed, so its
 * next edit still extends the unformatted text. The returned function applies
 * that keystroke to `formattedText`, and returns any other edit unchanged.
 */
export function useEditRebase(
  formattedText: string,
): (nativeText: string) => string {
  const lastNativeText = useRef<string>(null);

  return nativeText => {
    const previousText = lastNativeText.current;
    lastNativeText.current = nativeText;
    if (nativeText.slice(0, -1) === previousText) {
      return formattedText + nativeText.slice(-1);
    }
    return nativeText === previousText?.slice(0, -1)
      ? formattedText.slice(0, -1)
      : nativeText;
  };
}
