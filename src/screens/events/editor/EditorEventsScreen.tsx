import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '../../../api/generated/endpoints';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../../navigation/types';
import EventCard from '../EventCard';

function EditableEventCard({ event }: { event: EventSummary }) {
  const navigation = useNavigation();
  return (
    <EventCard
      event={event}
      onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
    />
  );
}

export default function EditorEventsScreen({ navigation }: RootScreenProps<'EditorEvents'>) {
  const { t } = useTranslation();
  const source = usePagedQuery('listEditorEvents', {});
  const create = {
    icon: 'add',
    label: t('events.editor.create'),
    onPress: () => navigation.navigate('EventForm'),
  } as const;
  return (
    <Screen title={t('events.editor.title')} actions={<IconButton {...create} />}>
      <List
        source={source}
        renderItem={(event) => <EditableEventCard event={event} />}
        empty={{
          icon: 'calendar-outline',
          title: t('events.editor.emptyTitle'),
          message: t('events.editor.emptyMessage'),
          action: create,
        }}
      />
    </Screen>
  );
}
