import { useEffect } from 'react';

import { useDevice } from '../device/DeviceContext';
import { queryClient } from '../services/queryClient';
import type { Schedule } from '../services/schedule';
import { resumePhotoRequest, startPhotoCleanup } from '../services/submissionPhotos';
import { startSubmissionSender } from '../services/submissionSender';
import { useSessionStore } from '../stores/sessionStore';
import { useSubmissionQueueStore } from '../stores/submissionQueueStore';
import type { Instance, Today } from '../types';
import { useMe } from './useMe';
import { SCHEDULE_QUERY_KEY } from './useSchedule';
import { TODAY_QUERY_KEY } from './useToday';

/** Keeps a sent or withdrawn task from showing its earlier state until the refetch arrives. */
function replaceCachedInstance(updated: Instance): void {
  const replaceInstance = (instances: Instance[]): Instance[] =>
    instances.map((instance) => (instance.id === updated.id ? updated : instance));

  queryClient.setQueriesData<Today>(
    { queryKey: ['session', ...TODAY_QUERY_KEY] },
    (today) =>
      today && {
        ...today,
        children: today.children.map((child) => ({
          ...child,
          instances: replaceInstance(child.instances),
          resubmittable: replaceInstance(child.resubmittable),
          comingUp: replaceInstance(child.comingUp),
        })),
      },
  );
  queryClient.setQueriesData<Schedule>(
    { queryKey: ['session', ...SCHEDULE_QUERY_KEY] },
    (schedule) => schedule && { ...schedule, instances: replaceInstance(schedule.instances) },
  );
}

/** Sends the queue while the device is signed in to a family, whichever profile is open. Mounted once. */
export function useSubmissionSender(): void {
  const device = useDevice();
  const isSignedIn = useSessionStore((session) => session.sessionToken !== null);
  const familyId = useMe().data?.family?.id;

  useEffect(() => startPhotoCleanup(device.photoFiles), [device]);

  useEffect(() => {
    if (!isSignedIn || !familyId) return undefined;
    void resumePhotoRequest(familyId, device);
    return startSubmissionSender({ familyId, photoFiles: device.photoFiles, onDelivered: replaceCachedInstance });
  }, [isSignedIn, familyId, device]);
}

/** The number of submissions that a sign-out would discard. */
export function useUnsentCount(): number {
  return useSubmissionQueueStore(({ submissions }) => submissions.length);
}
