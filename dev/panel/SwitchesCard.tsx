import { useStore, type StoreApi } from 'zustand';

import type { Switches } from '../phoneConditions';
import type { PhoneState } from '../phoneStore';
import { RowContent, type RowContentProps } from './RowContent';

const SWITCH_ROWS: (RowContentProps & { name: keyof Switches })[] = [
  {
    name: 'isOffline',
    icon: 'airplane',
    title: 'Offline',
    detail: 'Every request to the server fails',
  },
  {
    name: 'isCameraDenied',
    icon: 'camera-off-outline',
    title: 'Camera denied',
    detail: 'Photos come from the gallery',
  },
  {
    name: 'isCameraFailing',
    icon: 'camera-lock-outline',
    title: 'Camera failure',
    detail: 'Another app is using the camera',
  },
  {
    name: 'isLocationDenied',
    icon: 'map-marker-off-outline',
    title: 'Location denied',
    detail: 'New reports have no coordinates',
  },
  {
    name: 'isStorageFull',
    icon: 'database-alert-outline',
    title: 'Storage full',
    detail: 'No room for another photo',
  },
  {
    name: 'isVanScratched',
    icon: 'van-utility',
    title: 'Scratched van',
    detail: 'The camera sees a scratch, at dusk',
  },
  {
    name: 'isTextLarge',
    icon: 'format-size',
    title: 'Large text',
    detail: 'The system text size is 150%',
  },
];

export function SwitchesCard({ store }: { store: StoreApi<PhoneState> }) {
  const state = useStore(store);

  return (
    <section className="card">
      <h2>Conditions</h2>
      {SWITCH_ROWS.map(({ name, ...content }) => (
        <label key={name} className="row">
          <RowContent {...content} />
          <input
            type="checkbox"
            role="switch"
            checked={state[name]}
            onChange={event => store.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
    </section>
  );
}
