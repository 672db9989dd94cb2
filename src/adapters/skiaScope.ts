import type { Skia } from '@shopify/react-native-skia';

interface SkiaResource {
  dispose(): void;
}

export interface SkiaScope {
  skia: typeof Skia;
  /** Returns `resource`, and disposes it when the scope ends. */
  track<Resource extends SkiaResource>(resource: Resource): Resource;
}

/**
 * Runs `operation`, then frees its native memory. Skia's calls block JavaScript,
 * so this first yields to the event loop, which lets input run between images.
 */
export async function runInSkiaScope<Result>(
  skia: typeof Skia,
  operation: (scope: SkiaScope) => Result,
): Promise<Result> {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  const resources: SkiaResource[] = [];
  try {
    return operation({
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
