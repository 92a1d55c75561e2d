import { useTranslation } from 'react-i18next';

import type { EditorActionItem } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import Metadata from '../../components/Metadata';
import Screen from '../../components/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { colors, spacing } from '../../theme';
import type { Tone } from '../../theme';
import { formatDate, formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { describeAction } from './presentation';
import { useBackAction } from './useBackAction';

type Tile = { icon: IconName; tone: Tone };

const DEFAULT_TILE: Tile = { icon: 'create-outline', tone: 'blue' };

const TILES_BY_VERB: Partial<Record<string, Tile>> = {
  approve: { icon: 'checkmark-circle-outline', tone: 'green' },
  resolve: { icon: 'checkmark-circle-outline', tone: 'green' },
  publish: { icon: 'newspaper-outline', tone: 'green' },
  restore: { icon: 'eye-outline', tone: 'green' },
  reinstate: { icon: 'lock-open-outline', tone: 'green' },
  forward: { icon: 'mail-outline', tone: 'blue' },
  hide: { icon: 'eye-off-outline', tone: 'red' },
  reject: { icon: 'close-circle-outline', tone: 'red' },
  delete: { icon: 'trash-outline', tone: 'red' },
  suspend: { icon: 'lock-closed-outline', tone: 'red' },
};

function LogRow({ entry }: { entry: EditorActionItem }) {
  const { t } = useTranslation();
  const { action, createdAt } = entry;
  const [verb = ''] = action.split('_');
  const isCommand = verb === 'grant' || verb === 'revoke';
  const editorName =
    entry.editorName ?? t(isCommand ? 'editor.log.operator' : 'common.deletedUser');
  return (
    <ListRow
      title={describeAction(action)}
      subtitle={joinDetails(entry.summary, entry.accountName)}
      leading={<IconTile {...(TILES_BY_VERB[verb] ?? DEFAULT_TILE)} />}
    >
      <Metadata
        icon="time-outline"
        label={joinDetails(formatDay(createdAt), formatDate(createdAt, 'time'), editorName)}
      />
    </ListRow>
  );
}

export default function EditorLogScreen() {
  const { t } = useTranslation();
  const entries = usePagedQuery('listEditorActions', {});
  const backAction = useBackAction();
  return (
    <Screen title={t('editor.log.title')} background={colors.card}>
      <List
        source={entries}
        gap={0}
        paddingTop={spacing.xs}
        renderItem={(entry) => <LogRow entry={entry} />}
        empty={{
          icon: 'time-outline',
          title: t('editor.log.emptyTitle'),
          message: t('editor.log.emptyMessage'),
          action: backAction,
        }}
      />
    </Screen>
  );
}
