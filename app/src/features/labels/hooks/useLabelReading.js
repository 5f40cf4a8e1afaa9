import { stampOf } from '@demilune/core/dates';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { aiRequestById, askAi, closeAiRequest, useAiRequests } from '@/features/ai';
import { useUnsavedPhoto } from '@/features/camera';
import { doneFeedback } from '@/services/haptics';
import { newId } from '@/services/ids';
import { saveEdit, showProblem } from '@/shared/overlays';
import { log } from '@/storage';
import { judgedFields, photoOf } from '../scans';

const saveScan = (id, fields, retaken) =>
  retaken
    ? saveEdit('scans', retaken, fields)
    : log.add('scans', { id, createdAt: stampOf(Date.now()), ...fields });

/**
 * Takes a photo to a saved scan: a new one, or `retaken` read again. `request` is the AI request for
 * the photo in hand, if any. With a `requestId` it takes up one that she left.
 */
export function useLabelReading({ retaken, requestId }) {
  const navigation = useNavigation();
  const [resumed] = useState(() => aiRequestById(requestId));
  const [scanId, setScanId] = useState(() => retaken?.id ?? resumed?.input.scanId ?? newId());
  const [photoId, setPhotoId] = useState(resumed?.photo.photoId);
  const [saving, setSaving] = useState(Boolean(resumed?.answer));
  const unsaved = useUnsavedPhoto(resumed?.ownsPhoto ? resumed.photo : undefined);
  const request = useAiRequests('label').find(({ photo }) => photo.photoId === photoId);

  function typeInstead(photo) {
    if (!retaken) unsaved.handOver();
    navigation.replace('ListEditor', retaken ? { scan: retaken } : { photo });
  }

  function retake() {
    unsaved.discard();
    setPhotoId(undefined);
    // The answer to the photo that she leaves may yet become a scan of its own.
    if (!retaken) setScanId(newId());
  }

  async function save(answered) {
    const photo = answered.ownsPhoto ? photoOf(answered.photo) : undefined;
    // Let go of first, so that leaving during the save cannot take the scan's photo away.
    unsaved.hold(undefined);
    const fields = { ...photo, ...judgedFields(answered.answer) };
    const scan = await saveScan(scanId, fields, retaken).catch((error) => {
      unsaved.hold(photo);
      setSaving(false);
      showProblem(error);
    });
    if (!scan) return;
    closeAiRequest(answered);
    doneFeedback();
    if (navigation.isFocused()) navigation.replace('Scan', { scan });
  }

  function showResult(answered) {
    setSaving(true);
    return save(answered);
  }

  async function read(photo) {
    unsaved.hold(photo);
    setPhotoId(photo.photoId);
    const result = await askAi({
      functionName: 'analyzeLabel',
      purpose: 'label',
      subject: 'label',
      input: { scanId },
      photo,
      ownsPhoto: true,
      opens: { screen: 'LabelCamera', params: { retaken } },
    });
    if (result.outcome === 'answered') await showResult(result);
    if (result.outcome === 'manual') typeInstead(result.photo);
    if (result.outcome === 'cancelled') retake();
  }

  const saveResumed = useEffectEvent(() => resumed?.answer && save(resumed));
  useEffect(() => void saveResumed(), []);

  return { scanId, request, saving, read, showResult, retake, typeInstead };
}
