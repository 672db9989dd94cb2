import type { Skia } from '@shopify/react-native-skia';

interface SkiaResource {
  dispose(): void;
}

export interface SkiaScope {
  skia: typeof Skia;
  /** Returns `resource`, and disposes it when the scope ends. */
  track<Resource extends SkiaResource>(resource: Resource): Resource;
}

/** Skia's calls block JavaScript. Awaiting this between them lets input and rendering run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Yields to the event loop, runs `operation`, then frees its native memory. */
export async function runInSkiaScope<Result>(
  skia: typeof Skia,
  operation: (scope: SkiaScope) => Result | Promise<Result>,
): Promise<Result> {
  await yieldToEventLoop();
  const resources: SkiaResource[] = [];
  try {
    return await operation({
      skia,
      track(resource) {
        resources.push(resource);
        return resource;
      },
    });
  } finally {
    resources.reverse().forEach(resource => resource.dispose());
  }
}
