import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/useMe';
import { useDevice } from '../../hooks/useRuntime';
import IconButton from '../IconButton';
import { useToast } from '../overlays/ToastHost';

interface PublicationActionsProps {
  /** A draft is not shared, because its link opens only for editors. */
  isPublished: boolean;
  shareLines: string[];
  /** Offered only to editors. */
  onEdit: () => void;
}

/** The buttons over the photo of an article or an event. */
export default function PublicationActions({
  isPublished,
  shareLines,
  onEdit,
}: PublicationActionsProps) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const toast = useToast();
  const isEditor = useMe()?.isEditor;
  return (
    <>
      {isEditor && (
        <IconButton
          isFloating
          icon="create-outline"
          label={t('common.actions.edit')}
          onPress={onEdit}
        />
      )}
      {isPublished && (
        <IconButton
          isFloating
          icon="share-social-outline"
          label={t('common.actions.share')}
          onPress={() => share.shareText(shareLines.join('\n')).catch(toast.showError)}
        />
      )}
    </>
  );
}
