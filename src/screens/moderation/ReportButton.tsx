import IconButton from '../../components/IconButton';
import { useReportContent } from './useReportContent';
import type { FlagTarget } from './useReportContent';

/** For a screen that has no menu to hold the action of `useReportContent`. */
export default function ReportButton({
  isFloating,
  ...target
}: FlagTarget & { isFloating?: boolean }) {
  const { icon, label, onPress } = useReportContent(target);
  return <IconButton {...{ icon, label, onPress, isFloating }} />;
}
