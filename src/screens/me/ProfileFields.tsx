import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MeUpdate } from '../../api/generated/endpoints';
import { zMeUpdate, zRegion, zRiderLevel, zUserRole } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import { getLevelChoices, getRegionChoices } from '../../components/form/commonChoices';
import MediaField from '../../components/form/MediaField';
import TextField from '../../components/form/TextField';
import Section from '../../components/Section';

export const profileSchema = z.object({
  displayName: zMeUpdate.shape.displayName.unwrap().unwrap(),
  region: zRegion,
  level: zRiderLevel,
  roles: z.array(zUserRole),
  avatarUrls: z.array(z.string()),
  acceptsTerms: z.boolean(),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export function toMeUpdate({ avatarUrls, ...values }: ProfileValues): MeUpdate {
  return { ...values, avatarUrl: avatarUrls[0] ?? null };
}

export default function ProfileFields({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation();
  const choiceFields = [
    { name: 'region', choices: getRegionChoices() },
    { name: 'level', choices: getLevelChoices() },
    {
      name: 'roles',
      choices: zUserRole.options.map((value) => ({ value, label: t(`me.roles.${value}`) })),
    },
  ] as const;
  return (
    <>
      <Section title={t('me.profile.about')}>
        <TextField
          control={control}
          name="displayName"
          label={t('me.profile.name')}
          hint={t('me.profile.nameHint')}
          autoComplete="name"
        />
        <MediaField
          control={control}
          name="avatarUrls"
          label={t('me.profile.photo')}
          isOptional
          maxCount={1}
        />
      </Section>
      {choiceFields.map(({ name, choices }) => (
        <Section key={name} title={t(`me.profile.${name}`)}>
          <ChoiceField
            {...{ control, name, choices }}
            label={t(`me.profile.${name}`)}
            isLabelHidden
            allowsMultiple={name === 'roles'}
          />
        </Section>
      ))}
    </>
  );
}
