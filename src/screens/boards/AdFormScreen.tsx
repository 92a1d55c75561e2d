import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { AdBoard, AdDetail } from '../../api/generated/endpoints';
import ChoiceField from '../../components/form/ChoiceField';
import { getRegionChoices } from '../../components/form/commonChoices';
import FormScreen from '../../components/form/FormScreen';
import MediaField from '../../components/form/MediaField';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import QueryScreen from '../../components/QueryScreen';
import RefusalNotice from '../../components/RefusalNotice';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { enqueueSave } from '../../outbox/enqueueSave';
import { createAdSchema, DESCRIPTION_LIMIT, getAdFormValues, MAX_PHOTO_COUNT } from './adForm';
import { getCategoryChoices } from './adLabels';
import HorseFields from './HorseFields';
import { useAd } from './useAds';

function AdForm({ board, ad }: { board: AdBoard; ad?: AdDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const confirmDeletion = useConfirmedDeletion();
  const toast = useToast();
  const region = useMe()?.region ?? undefined;

  const form = useAppForm({
    schema: createAdSchema(board),
    defaultValues: getAdFormValues(ad ?? { region }),
    draftKey: ad ? undefined : `ad:${board}`,
    onSubmit: async (fields) => {
      const id = ad?.id ?? createUuid();
      const adUpdate = { ...fields, board };
      const request = {
        entityId: id,
        title: t('boards.operations.save', { title: fields.title }),
        mediaUrls: fields.photoUrls,
      };
      await enqueueSave(outbox, {
        isNew: !ad,
        creation: { ...request, endpoint: 'createAd', args: { adCreate: { id, ...adUpdate } } },
        update: { ...request, endpoint: 'updateAd', args: { adId: id, adUpdate } },
      });
      if (ad) {
        toast.show(t('boards.form.saved'));
        navigation.goBack();
      } else {
        // No toast: the detail says whether the ad was published, is waiting or was refused.
        navigation.dispatch(StackActions.replace('AdDetail', { adId: id }));
      }
    },
  });
  const { control } = form;

  const handleStartOver = () =>
    confirmDeletion({
      title: t('boards.form.discardTitle'),
      message: t('common.form.leaveMessage'),
      onDelete: async () => form.discardDraft(),
    });

  return (
    <FormScreen
      form={form}
      title={t(ad ? 'boards.form.editTitle' : `boards.${board}.add`)}
      submitLabel={ad ? undefined : t('boards.form.publish')}
    >
      {ad && <RefusalNotice entityId={ad.id} />}
      {form.hasRestoredDraft && (
        <Notice
          icon="create-outline"
          title={t('boards.form.restored')}
          action={{ label: t('boards.form.startOver'), onPress: handleStartOver }}
        />
      )}
      <Section title={t('boards.fields.photos')}>
        <MediaField
          isOrdered
          isLabelHidden
          control={control}
          name="photoUrls"
          label={t('boards.fields.photos')}
          hint={t('boards.form.photosHint', { maximum: MAX_PHOTO_COUNT })}
          maxCount={MAX_PHOTO_COUNT}
        />
      </Section>
      <Section title={t('boards.form.details')}>
        <TextField
          control={control}
          name="title"
          label={t('boards.fields.title')}
          placeholder={t(`boards.${board}.titlePlaceholder`)}
        />
        <TextField
          control={control}
          name="priceIls"
          label={t('boards.fields.price')}
          hint={t('boards.form.priceHint')}
          keyboardType="number-pad"
          leading={<Text variant="section">₪</Text>}
        />
        <ChoiceField
          control={control}
          name="category"
          label={t('boards.fields.category')}
          choices={getCategoryChoices(board)}
        />
        <ChoiceField
          control={control}
          name="region"
          label={t('boards.fields.region')}
          choices={getRegionChoices()}
        />
        <TextField
          isOptional
          multiline
          control={control}
          name="description"
          label={t('boards.fields.description')}
          placeholder={t(`boards.${board}.descriptionPlaceholder`)}
          counterLimit={DESCRIPTION_LIMIT}
        />
      </Section>
      {board === 'horses' && <HorseFields control={control} />}
    </FormScreen>
  );
}

export default function AdFormScreen({ route }: RootScreenProps<'AdForm'>) {
  const { board, adId } = route.params;
  const { t } = useTranslation();
  const query = useAd(adId);
  if (!adId) return <AdForm board={board} />;
  return (
    <QueryScreen query={query} title={t('boards.form.editTitle')} skeleton="rows">
      {(ad) => <AdForm board={ad.board} ad={ad} />}
    </QueryScreen>
  );
}
