import { useTranslation } from 'react-i18next';

import type { AuthorityContact } from '../../../api/generated/endpoints';
import List from '../../../components/List';
import MenuRow from '../../../components/MenuRow';
import { useSearchText } from '../../../components/SearchField';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { isolateLtr } from '../../../utils/format';
import { getAuthorityName } from '../../hazards/presentation';
import { describeNoResults } from '../presentation';
import SearchHeader from '../SearchHeader';

interface AuthorityListProps {
  onSelect: (authority: AuthorityContact) => void;
}

function AuthorityRow({
  authority,
  onSelect,
}: AuthorityListProps & { authority: AuthorityContact }) {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={authority.kind === 'parks' ? 'leaf-outline' : 'business-outline'}
      tone={authority.email ? 'green' : 'slate'}
      title={getAuthorityName(authority)}
      subtitle={authority.email ? isolateLtr(authority.email) : t('editor.reports.noAddress')}
      onPress={() => onSelect(authority)}
    />
  );
}

export default function AuthorityList({ onSelect }: AuthorityListProps) {
  const { t } = useTranslation();
  const search = useSearchText();
  const authorities = usePagedQuery('listAuthorityContacts', { q: search.query });
  return (
    <>
      <SearchHeader search={search} placeholder={t('editor.authorities.search')} />
      <List
        source={authorities}
        gap={0}
        paddingTop={0}
        renderItem={(authority) => <AuthorityRow authority={authority} onSelect={onSelect} />}
        empty={describeNoResults(search)}
      />
    </>
  );
}
