import { useTranslation } from 'react-i18next';

import QueryScreen from '../../components/QueryScreen';
import type { RootScreenProps } from '../../navigation/types';
import CareForm from './CareForm';
import { getNewCareValues } from './careValues';
import { useStable } from './useStable';

export default function AddCareScreen({ route }: RootScreenProps<'AddCare'>) {
  const { t } = useTranslation();
  const { horseId, type, vaccine = null } = route.params ?? {};
  return (
    <QueryScreen query={useStable()} title={t('stable.care.add')} skeleton="rows">
      {(stable) => {
        const horseIds = stable.horses
          .map(({ id }) => id)
          .filter((id) => id === horseId || stable.horses.length === 1);
        const defaultValues = { ...getNewCareValues(horseIds, type), vaccine };
        return <CareForm title={t('stable.care.add')} {...{ stable, defaultValues }} />;
      }}
    </QueryScreen>
  );
}
