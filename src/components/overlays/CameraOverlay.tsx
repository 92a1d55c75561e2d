import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../hooks/useRuntime';
import { MAX_VIDEO_DURATION_S } from '../../media/importMedia';
import type { PickedMedia } from '../../services/media';
import type { CameraHandle } from '../../services/views';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import Chip from '../Chip';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import { useToast } from './ToastHost';

interface CameraOverlayProps {
  allowsVideo: boolean;
  onClose: (media?: PickedMedia) => void;
}

function RecordingClock() {
  const { t } = useTranslation();
  const [elapsedS, setElapsedS] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedS((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="header" color={colors.onDark}>
      {t('common.media.elapsed', { elapsedS, maxS: MAX_VIDEO_DURATION_S })}
    </Text>
  );
}

export default function CameraOverlay({ allowsVideo, onClose }: CameraOverlayProps) {
  const { t } = useTranslation();
  const { media, system, views } = useDevice();
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [mode, setMode] = useState<'photo' | 'video'>('photo');
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [recordsAudio, setRecordsAudio] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isForeground, setIsForeground] = useState(true);
  const isRecording = isCapturing && mode === 'video';
  useEffect(() => system.subscribeToForeground(setIsForeground), [system]);

  const handleError = () => {
    toast.show(t('common.media.cameraFailed'), 'error');
    onClose();
  };

  const handleVideoMode = async () => {
    setRecordsAudio((await media.requestMicrophonePermission()) === 'granted');
    setMode('video');
  };

  const handleShutter = () => {
    if (isRecording) return camera.current?.stopVideo();
    setIsCapturing(true);
    const capture =
      mode === 'photo'
        ? camera.current?.takePhoto()
        : camera.current?.recordVideo(MAX_VIDEO_DURATION_S);
    capture?.then(onClose, handleError);
  };

  const videoLabel = t(isRecording ? 'common.media.stopVideo' : 'common.media.startVideo');
  return (
    <View style={styles.container}>
      <StatusBar barStyle="light-content" />
      <views.Camera
        ref={camera}
        {...{ mode, facing, recordsAudio }}
        isActive={isForeground}
        onError={handleError}
        style={styles.viewfinder}
      />
      <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.gutter }]}>
        {isRecording && <RecordingClock />}
        {allowsVideo && !isRecording && (
          <Row role="radiogroup">
            <Chip
              role="radio"
              label={t('common.media.photo')}
              isSelected={mode === 'photo'}
              onPress={() => setMode('photo')}
            />
            <Chip
              role="radio"
              label={t('common.media.video')}
              isSelected={mode === 'video'}
              onPress={handleVideoMode}
            />
          </Row>
        )}
        <Row style={styles.buttons}>
          <IconButton
            isLarge
            icon="close"
            color={colors.onDark}
            label={t('common.actions.close')}
            onPress={onClose}
          />
          <Touchable
            aria-label={mode === 'photo' ? t('common.media.takePhoto') : videoLabel}
            disabled={isCapturing && !isRecording}
            onPress={handleShutter}
            style={styles.shutter}
          >
            <View
              style={[
                styles.disc,
                mode === 'video' && styles.videoDisc,
                isRecording && styles.stopSquare,
              ]}
            />
          </Touchable>
          <IconButton
            isLarge
            icon="camera-reverse-outline"
            color={colors.onDark}
            label={t('common.media.flip')}
            isDisabled={isCapturing}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.dark },
  viewfinder: { flex: 1 },
  controls: { alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
  buttons: { alignSelf: 'stretch', justifyContent: 'space-around' },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.onDark,
  },
  disc: {
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  videoDisc: { backgroundColor: tones.red.text },
  stopSquare: { width: 30, height: 30, borderRadius: radii.control },
});
