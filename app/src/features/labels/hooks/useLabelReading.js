import { photosOf } from '@demilune/core/records';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { aiRequestById, askAi, closeAiRequest, releasePhoto, useAiRequests } from '@/features/ai';
import { useUnsavedPhoto } from '@/features/camera';
import { doneFeedback } from '@/services/haptics';
import { newId } from '@/services/ids';
import { showProblem } from '@/shared/overlays';
import { addReading, saveNewScan } from '../saveReading';
import { photoOf } from '../scans';

/**
 * Takes a photo to a saved scan: a new one, or the one to `addTo`. `request` is the AI request for
 * the photo in hand, if any. With a `requestId` it takes up one that she left.
 */
export function useLabelReading({ addTo, fromResult, requestId }) {
  const navigation = useNavigation();
  const [resumed] = useState(() => aiRequestById(requestId));
  const [scanId, setScanId] = useState(() => addTo?.id ?? resumed?.input.scanId ?? newId());
  const [photoId, setPhotoId] = useState(resumed?.photo.photoId);
  const [saving, setSaving] = useState(Boolean(resumed?.answer));
  const unsaved = useUnsavedPhoto(resumed?.ownsPhoto ? resumed.photo : undefined);
  const request = useAiRequests('label').find(({ photo }) => photo.photoId === photoId);

  function typeInstead(photo) {
    if (!addTo) unsaved.handOver();
    navigation.replace('ListEditor', addTo ? { scan: addTo, fromResult } : { photo });
  }

  function retake() {
    unsaved.discard();
    setPhotoId(undefined);
    // The answer to the photo that she leaves may yet become a scan of its own.
    if (!addTo) setScanId(newId());
  }

  async function save(answered) {
    const photo = answered.ownsPhoto ? photoOf(answered.photo) : undefined;
    // Cleared first, so that unmounting during the save cannot discard the scan's photo.
    unsaved.hold(undefined);
    const stored = addTo
      ? addReading(addTo, answered.answer, photo)
      : saveNewScan(scanId, answered.answer, photo);
    const scan = await stored.catch((error) => {
      unsaved.hold(photo);
      setSaving(false);
      showProblem(error);
    });
    if (!scan) return;
    await closeAiRequest(answered);
    if (photo && !photosOf(scan).some(({ photoId }) => photoId === photo.photoId))
      releasePhoto(photo);
    doneFeedback();
    if (!navigation.isFocused()) return;
    if (fromResult && scan.id === scanId) navigation.goBack();
    else navigation.replace('Scan', { scan });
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
      input: { scanId, mayBePart: Boolean(addTo) },
      photo,
      ownsPhoto: true,
      opens: { screen: 'LabelCamera', params: { addTo } },
    });
    if (result.outcome === 'answered') await showResult(result);
    if (result.outcome === 'manual') typeInstead(result.photo);
    if (result.outcome === 'cancelled') retake();
  }

  const saveResumed = useEffectEvent(() => resumed?.answer && save(resumed));
  useEffect(() => void saveResumed(), []);

  return { scanId, request, saving, read, showResult, retake, typeInstead };
}
