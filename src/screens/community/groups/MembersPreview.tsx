import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListGroupMembersQuery } from '../../../api/generated/endpoints';
import LoadFailureNotice from '../../../components/LoadFailureNotice';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import MemberRow from './MemberRow';

const PREVIEWED_MEMBER_COUNT = 5;

export default function MembersPreview({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData, error, refetch } = useListGroupMembersQuery({ groupId, status: 'member' });
  useRefetchOnReturn(refetch);

  const renderMembers = () => {
    if (currentData) {
      const members = currentData.items.slice(0, PREVIEWED_MEMBER_COUNT);
      return members.map((member) => <MemberRow key={member.id} member={member} />);
    }
    if (!error) return <Skeleton shape="rows" count={2} />;
    return <LoadFailureNotice error={error} onRetry={refetch} />;
  };

  const action = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.navigate('GroupMembers', { groupId }),
  };
  return (
    <Section title={t('community.members.title')} action={action}>
      <View>{renderMembers()}</View>
    </Section>
  );
}
