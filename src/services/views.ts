import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MapProps } from './map';
import type { PickedMedia } from './media';

export interface CameraHandle {
  takePhoto(): Promise<PickedMedia>;
  /** Resolves when `stopVideo` is called or after `maxDurationS`. */
  recordVideo(maxDurationS: number): Promise<PickedMedia>;
  stopVideo(): void;
}

/** The viewfinder alone; the app draws the controls. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  mode: 'photo' | 'video';
  facing: 'back' | 'front';
  recordsAudio: boolean;
  /** False releases the camera, and ends a recording with its video kept. */
  isActive: boolean;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Mounted while the picker is open: a dialog on Android, an inline picker on iOS. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** Shows `html` at the height of its content. It runs none of its scripts and never navigates. */
export interface RichTextProps {
  html: string;
  baseUrl: string;
  onLinkPress: (url: string) => void;
}

/** Shows a video site's player page. */
export interface EmbeddedPlayerProps {
  url: string;
  /** Sent as the referrer, which YouTube's player requires. */
  referrerUrl: string;
  onLinkPress: (url: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface VideoProps {
  uri: string;
  style?: StyleProp<ViewStyle>;
}

export interface DeviceViews {
  Map: ComponentType<MapProps>;
  Camera: ComponentType<CameraProps>;
  DatePicker: ComponentType<DatePickerProps>;
  RichText: ComponentType<RichTextProps>;
  EmbeddedPlayer: ComponentType<EmbeddedPlayerProps>;
  Video: ComponentType<VideoProps>;
}
