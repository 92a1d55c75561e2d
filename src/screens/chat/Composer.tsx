import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/form/Field';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import { useToast } from '../../components/overlays/ToastHost';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useMediaPicker } from '../../media/useMediaPicker';
import { colors, radii, sizes, spacing } from '../../theme';
import AdCard from './AdCard';
import { MAX_TEXT_LENGTH } from './chatOperations';
import { useComposer } from './useComposer';

const MAX_PHOTO_COUNT = 4;
const MAX_INPUT_HEIGHT = 120;

interface ComposerProps {
  conversationId: string;
  allowsProposals: boolean;
  initialAdId?: string;
}

export default function Composer({ conversationId, allowsProposals, initialAdId }: ComposerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const toast = useToast();
  const { text, photoUrls, adId, updateDraft, addPhotos, sendDraft, canSend, isTooLong } =
    useComposer(conversationId, initialAdId);
  const { pickMedia, isPreparing } = useMediaPicker({
    maxCount: MAX_PHOTO_COUNT,
    currentCount: photoUrls.length,
  });

  const attachPhotos = async (source: 'camera' | 'gallery') => {
    const { urls, problem } = await pickMedia(source);
    addPhotos(urls);
    if (problem) toast.show(problem, 'error');
  };

  const handleAttach = () => {
    Keyboard.dismiss();
    void showMenu(t('chat.attach'), [
      allowsProposals && {
        label: t('chat.proposal.title'),
        icon: 'rider',
        onPress: () => navigation.navigate('ProposalForm', { conversationId }),
      },
      {
        label: t('common.media.camera'),
        icon: 'camera-outline',
        onPress: () => attachPhotos('camera'),
      },
      {
        label: t('common.media.gallery'),
        icon: 'images-outline',
        onPress: () => attachPhotos('gallery'),
      },
    ]);
  };

  const renderPhoto = (url: string, index: number) => (
    <Touchable
      key={url}
      aria-label={t('common.media.remove', { position: index + 1 })}
      onPress={() => updateDraft({ photoUrls: photoUrls.filter((other) => other !== url) })}
    >
      <Photo url={url} style={styles.photo} />
      <View style={styles.removeMark}>
        <Icon name="close" size={16} color={colors.onDark} />
      </View>
    </Touchable>
  );

  return (
    <>
      {!!adId && (
        <Row>
          <View style={styles.ad}>
            <AdCard adId={adId} />
          </View>
          <IconButton
            icon="close"
            label={t('chat.ad.remove')}
            onPress={() => updateDraft({ adId: null })}
          />
        </Row>
      )}
      {(photoUrls.length > 0 || isPreparing) && (
        <Row>
          {photoUrls.map(renderPhoto)}
          {isPreparing && <ActivityIndicator color={colors.accentText} />}
        </Row>
      )}
      {isTooLong && (
        <FieldError message={t('common.form.tooLong', { maximum: String(MAX_TEXT_LENGTH) })} />
      )}
      <Row style={styles.row}>
        <IconButton
          icon="add-circle-outline"
          label={t('chat.attach')}
          isDisabled={isPreparing}
          onPress={handleAttach}
        />
        <Input
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          hasError={isTooLong}
          onChangeText={(value) => updateDraft({ text: value })}
          frameStyle={styles.inputFrame}
          style={styles.input}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!canSend || isPreparing}
          onPress={sendDraft}
          style={styles.sendButton}
        >
          <Icon name="send" size={20} />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  ad: { flex: 1 },
  row: { alignItems: 'flex-end' },
  inputFrame: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.page,
  },
  input: { maxHeight: MAX_INPUT_HEIGHT },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  photo: { width: 64, height: 64, borderRadius: radii.thumbnail },
  removeMark: {
    position: 'absolute',
    top: 2,
    end: 2,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
