import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type EditorParams = { EditorDashboard: undefined };

export const editorScreens: ScreenDefinitions<EditorParams> = {};
