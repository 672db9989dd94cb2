import { CommonActions } from '@react-navigation/native';

import type { SignatureInput } from '../../../services/media/captureService';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import type { StackRoutes } from '../../../shared/types/navigation';

const DRAFT_ROUTE_NAMES = ['AddendumForm', 'AddendumSigning'];

export function useAddendumSigning(reportId: string) {
  const { addenda, signing } = useServices();
  const navigation = useStackNavigation();
  const query = useLiveQuery(['addendumPreview', reportId], async () => ({
    content: await addenda.previewAddendum(reportId),
    defaultSignerName: await signing.getDefaultSignerName(),
  }));

  /** The PDF replaces the draft's screens, so closing it returns to the report. */
  async function signAddendum(input: SignatureInput): Promise<void> {
    const id = await addenda.signAddendum(reportId, input);
    const params: StackRoutes['Pdf'] = { source: { kind: 'addendum', id } };
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.filter(({ name }) => !DRAFT_ROUTE_NAMES.includes(name)),
        { name: 'Pdf', params },
      ];
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }

  return { query, signAddendum };
}
