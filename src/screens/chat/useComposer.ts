import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useToast } from '../../components/overlays/ToastHost';
import { useRuntime } from '../../hooks/useRuntime';
import { draftRemoved, draftSaved } from '../../stores/drafts';
import { buildSendRequest, MAX_TEXT_LENGTH } from './chatOperations';

interface Draft {
  text: string;
  photoUrls: string[];
  adId: string | null;
}

const EMPTY_DRAFT: Draft = { text: '', photoUrls: [], adId: null };

/** The message being written, which is kept on the phone until it is queued. */
export function useComposer(conversationId: string, initialAdId?: string) {
  const { outbox, session, store } = useRuntime();
  const toast = useToast();
  const draftId = { accountId: session.accountId ?? '', draftKey: `message:${conversationId}` };
  const [draft, setDraft] = useState<Draft>(() => {
    const saved = store.getState().drafts[draftId.accountId]?.[draftId.draftKey] as
      Draft | undefined;
    return { ...EMPTY_DRAFT, ...saved, ...(initialAdId && { adId: initialAdId }) };
  });
  // Current between renders too, so that a double tap on Send finds it empty.
  const latestDraft = useRef(draft);
  const queueing = useRef(Promise.resolve());

  const updateDraft = (changes: Partial<Draft>) => {
    const values = { ...latestDraft.current, ...changes };
    latestDraft.current = values;
    const isEmpty = values.text === '' && values.photoUrls.length === 0;
    setDraft(values);
    store.dispatch(isEmpty ? draftRemoved(draftId) : draftSaved({ ...draftId, values }));
  };

  /** Reads the latest draft, which can change while the photos are being prepared. */
  const addPhotos = (urls: string[]) =>
    updateDraft({ photoUrls: [...latestDraft.current.photoUrls, ...urls] });

  /** Each photo is a message, and the text goes with the first. A failure restores the rest. */
  const queueDraft = async ({ text, photoUrls, adId }: Draft): Promise<void> => {
    const [mediaUrl, ...laterUrls] = photoUrls;
    if (!text && !mediaUrl) return;
    try {
      await outbox.enqueue(
        buildSendRequest(conversationId, { id: createUuid(), text, mediaUrl, adId }),
      );
    } catch (cause) {
      updateDraft({
        text: [text, latestDraft.current.text].filter(Boolean).join('\n'),
        photoUrls,
        adId,
      });
      return toast.showError(cause);
    }
    return queueDraft({ ...EMPTY_DRAFT, photoUrls: laterUrls });
  };

  const sendDraft = () => {
    const trimmedDraft = { ...latestDraft.current, text: latestDraft.current.text.trim() };
    updateDraft(EMPTY_DRAFT);
    // One at a time: the outbox sends an operation as soon as its own write finishes.
    queueing.current = queueing.current.then(() => queueDraft(trimmedDraft));
  };

  const textLength = draft.text.trim().length;
  const isTooLong = textLength > MAX_TEXT_LENGTH;
  const canSend = !isTooLong && (textLength > 0 || draft.photoUrls.length > 0);
  return { ...draft, updateDraft, addPhotos, sendDraft, canSend, isTooLong };
}
