import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { useGetMeQuery } from '../../../api/generated/endpoints';
import type { Region } from '../../../api/generated/endpoints';
import { zGroupCreate, zRegion } from '../../../api/generated/schemas/zod.gen';
import ChoiceField from '../../../components/form/ChoiceField';
import { getRegionChoices } from '../../../components/form/commonChoices';
import FormScreen from '../../../components/form/FormScreen';
import MediaField from '../../../components/form/MediaField';
import TextField from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import { useToast } from '../../../components/overlays/ToastHost';
import QueryScreen from '../../../components/QueryScreen';
import Section from '../../../components/Section';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RootScreenProps } from '../../../navigation/types';
import { enqueueGroupCreation, enqueueGroupUpdate } from './groupWrites';
import type { GroupView } from './pendingGroups';
import { useGroup } from './useGroup';

const descriptionSchema = zGroupCreate.shape.description.unwrap().unwrap();
const groupSchema = z.object({
  name: z.string().trim().pipe(zGroupCreate.shape.name),
  description: descriptionSchema,
  region: zRegion,
  access: z.enum(['private', 'public']),
  photoUrls: z.array(z.string()),
});

interface GroupFormProps {
  group?: GroupView;
  defaultRegion?: Region | null;
  onSaved: (groupId: string) => void;
}

function GroupForm({ group, defaultRegion, onSaved }: GroupFormProps) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const form = useAppForm({
    schema: groupSchema,
    defaultValues: {
      name: group?.name ?? '',
      description: group?.description ?? '',
      region: group?.region ?? defaultRegion ?? undefined,
      access: group?.isPrivate === false ? 'public' : 'private',
      photoUrls: group?.photoUrl ? [group.photoUrl] : [],
    },
    onSubmit: async ({ access, photoUrls, ...fields }) => {
      const values = {
        ...fields,
        id: group?.id ?? createUuid(),
        isPrivate: access === 'private',
        photoUrl: photoUrls[0] ?? null,
      };
      await (group ? enqueueGroupUpdate(outbox, values) : enqueueGroupCreation(outbox, values));
      // A new group opens at once, and its screen shows whether it was sent.
      if (group) toast.show(t('common.saved'));
      onSaved(values.id);
    },
  });
  const { control } = form;
  const access = useWatch({ control, name: 'access' });

  return (
    <FormScreen
      form={form}
      title={t(group ? 'community.form.editTitle' : 'community.groups.create')}
      submitLabel={group ? undefined : t('community.form.create')}
    >
      <Section title={t('community.form.details')}>
        <TextField
          control={control}
          name="name"
          label={t('community.form.name')}
          placeholder={t('community.form.namePlaceholder')}
        />
        <TextField
          control={control}
          name="description"
          label={t('community.form.description')}
          placeholder={t('community.form.descriptionPlaceholder')}
          counterLimit={descriptionSchema.maxLength}
          isOptional
          multiline
        />
        <ChoiceField
          control={control}
          name="region"
          label={t('community.form.region')}
          choices={getRegionChoices()}
        />
        <MediaField
          control={control}
          name="photoUrls"
          label={t('community.form.photo')}
          maxCount={1}
          isOptional
        />
      </Section>
      <Section title={t('community.form.joining')}>
        <ChoiceField
          control={control}
          name="access"
          label={t('community.form.joining')}
          isLabelHidden
          hint={t(`community.form.${access}Hint`)}
          tileColumnCount={2}
          choices={[
            { value: 'private', icon: 'lock-closed-outline', label: t('community.groups.private') },
            { value: 'public', icon: 'earth-outline', label: t('community.groups.public') },
          ]}
        />
      </Section>
    </FormScreen>
  );
}

function NewGroup({ onSaved }: Pick<GroupFormProps, 'onSaved'>) {
  const { t } = useTranslation();
  const query = useGetMeQuery();
  return (
    <QueryScreen query={query} title={t('community.groups.create')}>
      {(me) => <GroupForm defaultRegion={me.region} onSaved={onSaved} />}
    </QueryScreen>
  );
}

function EditGroup({ groupId, onSaved }: { groupId: string; onSaved: () => void }) {
  const { t } = useTranslation();
  const query = useGroup(groupId);
  return (
    <QueryScreen query={query} title={t('community.form.editTitle')}>
      {(group) => <GroupForm group={group} onSaved={onSaved} />}
    </QueryScreen>
  );
}

export default function GroupFormScreen({ route, navigation }: RootScreenProps<'GroupForm'>) {
  return route.params ? (
    <EditGroup groupId={route.params.groupId} onSaved={() => navigation.goBack()} />
  ) : (
    <NewGroup onSaved={(groupId) => navigation.replace('GroupDetail', { groupId })} />
  );
}
