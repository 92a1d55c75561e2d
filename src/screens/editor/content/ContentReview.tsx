import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type {
  FlagReason,
  FlagTargetType,
  ModerationCaseItem,
} from '../../../api/generated/endpoints';
import Button from '../../../components/Button';
import ButtonPair from '../../../components/ButtonPair';
import Card from '../../../components/Card';
import { useOverlay } from '../../../components/overlays/OverlayHost';
import { useConfirm } from '../../../components/overlays/useConfirm';
import PhotoGallery from '../../../components/PhotoGallery';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useServerAction } from '../../../hooks/useServerAction';
import type { ActionOptions } from '../../../hooks/useServerAction';
import { spacing } from '../../../theme';
import ReasonSheet from '../../moderation/ReasonSheet';
import AccountRow from '../accounts/AccountRow';
import { TARGET_KINDS } from '../presentation';

interface ContentReviewProps {
  /** A flagged item's case, or an ad, which needs no flag to be hidden. */
  subject: { caseId: string } | { adId: string };
  targetType: FlagTargetType;
  content: Pick<ModerationCaseItem, 'title' | 'text' | 'mediaUrls' | 'author'>;
  badges: ReactNode;
  isHidden: boolean;
  /** A pending item offers both outcomes, whichever state it is in. */
  isPending?: boolean;
  suggestedReason?: FlagReason;
  children?: ReactNode;
}

/** An item as an editor reviews it, with the actions that hide and restore it. */
export default function ContentReview(props: ContentReviewProps) {
  const { subject, targetType, content, isHidden, isPending, suggestedReason } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const confirm = useConfirm();
  const { runAction, isBusy } = useServerAction();

  /** A null `hiddenReason` restores the item. */
  const submitDecision = (hiddenReason: FlagReason | null) => {
    const visibilityDecision = { hiddenReason };
    const options: ActionOptions = {
      invalidates: ['moderation', ...TARGET_KINDS[targetType].tags],
      successMessage: t(hiddenReason ? 'editor.review.hideDone' : 'editor.review.restoreDone'),
      onSuccess: () => navigation.isFocused() && navigation.goBack(),
    };
    return 'caseId' in subject
      ? runAction('decideModerationCase', { ...subject, visibilityDecision }, options)
      : runAction('setAdVisibility', { ...subject, visibilityDecision }, options);
  };

  const hide = {
    label: t(isHidden ? 'editor.review.keepHidden' : 'editor.review.hide'),
    onPress: async () => {
      const reason = await showOverlay<FlagReason>((close) => (
        <ReasonSheet
          title={t('editor.review.hideTitle')}
          message={t('editor.review.hideMessage')}
          confirmLabel={t('editor.review.hideConfirm')}
          initialReason={suggestedReason}
          onClose={close}
        />
      ));
      if (reason) await submitDecision(reason);
    },
  };

  const restore = {
    label: t(isHidden ? 'editor.review.restore' : 'editor.review.dismiss'),
    onPress: async () => {
      const isConfirmed = await confirm({
        title: t('editor.review.restoreTitle'),
        message: t('editor.review.restoreMessage'),
        confirmLabel: t('editor.review.restoreConfirm'),
      });
      if (isConfirmed) await submitDecision(null);
    },
  };

  const footer = isPending ? (
    <ButtonPair primary={hide} secondary={restore} isDisabled={isBusy} />
  ) : (
    <Button {...(isHidden ? restore : hide)} isBusy={isBusy} />
  );
  return (
    <Screen title={t(`editor.types.${targetType}`)} footer={footer}>
      <ScrollContent>
        <Card style={styles.content}>
          <Row wraps>{props.badges}</Row>
          {!!content.title && (
            <Text variant="header" role="heading" selectable isAuthored>
              {content.title}
            </Text>
          )}
          {!!content.text && (
            <Text selectable isAuthored>
              {content.text}
            </Text>
          )}
          <PhotoGallery urls={content.mediaUrls} />
        </Card>
        {props.children}
        {content.author && (
          <Section title={t('editor.review.author')}>
            <Card style={styles.author}>
              <AccountRow user={content.author} hasDivider={false} />
            </Card>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  author: { paddingVertical: 0 },
});
