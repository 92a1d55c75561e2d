import { useTranslation } from 'react-i18next';

import Metadata from '../../../components/Metadata';
import type { GroupView } from './pendingGroups';

export default function GroupFacts({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  return (
    <>
      <Metadata icon="location-outline" label={t(`common.regions.${group.region}`)} />
      <Metadata
        icon="people-outline"
        label={t('community.groups.memberCount', { count: group.memberCount })}
      />
    </>
  );
}
