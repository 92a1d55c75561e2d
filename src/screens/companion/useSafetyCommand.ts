import { useState } from 'react';

import { getErrorMessage } from '../../i18n/errorMessages';

export interface SafetyCommand {
  runningName: string | null;
  /** Why the last command failed. It stays in the sheet, since a toast is missed in the saddle. */
  errorMessage: string | null;
  runCommand(name: string, command: () => Promise<void>): Promise<void>;
}

export function useSafetyCommand(): SafetyCommand {
  const [runningName, setRunningName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const runCommand = async (name: string, command: () => Promise<void>) => {
    if (runningName) return;
    setRunningName(name);
    setErrorMessage(null);
    await command().catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
    setRunningName(null);
  };
  return { runningName, errorMessage, runCommand };
}
