import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `onCreated` when a vehicle or renter form passes a new id back as the route parameter `routeId`. */
export function useCreatedRecord(
  routeId: string | undefined,
  onCreated: (id: string) => void,
): void {
  const [initialId] = useState(routeId);
  const notifyCreated = useEffectEvent(onCreated);

  useEffect(() => {
    if (routeId && routeId !== initialId) {
      notifyCreated(routeId);
    }
  }, [routeId, initialId]);
}
