import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ui';
import { useDevice } from '../device/DeviceContext';
import { enqueueWithPhoto } from '../services/submissionPhotos';
import { enqueueSubmission, type Completion } from '../stores/submissionQueueStore';
import type { Instance, PhotoSource } from '../types';
import { useFamily } from './useActiveProfile';
import { useToday } from './useToday';

type DenialKind = 'cameraDenied' | 'galleryDenied' | 'bothDenied';

interface InstanceCompletion {
  /** Picks a photo from `source` first, if one is given. */
  completeInstance: (instance: Instance, source?: PhotoSource) => Promise<void>;
  /** The source whose picker is open, or whose photo is being saved. */
  busySource: PhotoSource | null;
  denial: { kind: DenialKind; isShown: boolean };
  dismissDenial: () => void;
}

function getDenialKind({ camera, gallery }: Record<PhotoSource, boolean>): DenialKind {
  if (camera && gallery) return 'bothDenied';
  return gallery ? 'galleryDenied' : 'cameraDenied';
}

/** Every submission goes through the queue, so Done never waits for the network. */
export function useCompleteInstance(): InstanceCompletion {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  const familyId = useFamily().id;
  const clockOffsetMs = useToday().data?.clockOffsetMs ?? 0;
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const [isDeniedBySource, setIsDeniedBySource] = useState({ camera: false, gallery: false });
  const [isDenialShown, setIsDenialShown] = useState(false);
  const isRunningRef = useRef(false);

  async function completeWithPhoto(completion: Completion, source: PhotoSource): Promise<void> {
    setBusySource(source);
    const status = await enqueueWithPhoto({ ...completion, source }, device);
    setIsDeniedBySource((previous) => ({ ...previous, [source]: status === 'denied' }));
    setIsDenialShown(status === 'denied');
    if (status === 'picked') device.haptics.playSuccess();
  }

  async function completeWithoutPhoto(completion: Completion): Promise<void> {
    device.haptics.playSuccess();
    await enqueueSubmission(completion);
  }

  async function completeInstance(instance: Instance, source?: PhotoSource): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const completion = { familyId, instance, completedAt: new Date(Date.now() + clockOffsetMs).toISOString() };
    try {
      await (source ? completeWithPhoto(completion, source) : completeWithoutPhoto(completion));
    } catch {
      showToast(t(source ? 'errors.api.unsupported_image' : 'errors.unknown'), 'error');
    }
    isRunningRef.current = false;
    setBusySource(null);
  }

  return {
    completeInstance,
    busySource,
    denial: { kind: getDenialKind(isDeniedBySource), isShown: isDenialShown },
    dismissDenial: () => setIsDenialShown(false),
  };
}
