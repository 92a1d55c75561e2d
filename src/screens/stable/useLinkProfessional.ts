import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { HorseDetail } from '../../api/generated/endpoints';
import { useToast } from '../../components/overlays/ToastHost';
import { useRuntime } from '../../hooks/useRuntime';
import type { LinkCandidate } from './linkCandidates';
import { saveProfessional } from './writes';

/** Links a candidate to `horse` and closes the screen. A second call during the save is ignored. */
export function useLinkProfessional(horse: HorseDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const isSaving = useRef(false);
  return useCallback(
    async (candidate: LinkCandidate) => {
      if (isSaving.current) return;
      isSaving.current = true;
      try {
        await saveProfessional(outbox, horse, { ...candidate, id: createUuid() }, { isNew: true });
        toast.show(t('stable.professionals.linkedToast', { name: candidate.name }));
        navigation.goBack();
      } catch (cause) {
        isSaving.current = false;
        toast.showError(cause);
      }
    },
    [horse, navigation, outbox, t, toast],
  );
}
