import type { DeviceServices, PhotoFiles, PickResult } from '../device/types';
import {
  enqueueSubmission,
  setPhotoRequest,
  useSubmissionQueueStore,
  type PhotoRequest,
  type QueuedSubmission,
} from '../stores/submissionQueueStore';

type PhotoServices = Pick<DeviceServices, 'photoPicker' | 'photoFiles'>;

async function enqueuePickedPhoto(request: PhotoRequest, result: PickResult, photoFiles: PhotoFiles): Promise<void> {
  if (result.status !== 'picked') return;
  const { source, ...completion } = request;
  const fileName = await photoFiles.savePhoto(result.uri);
  await enqueueSubmission({ ...completion, photo: { fileName, source, isUploaded: false } });
}

/** Opens the camera or the gallery, and queues the submission if a photo is picked. */
export async function enqueueWithPhoto(request: PhotoRequest, device: PhotoServices): Promise<PickResult['status']> {
  await setPhotoRequest(request);
  const result = await device.photoPicker.pickPhoto(request.source);
  await setPhotoRequest(null);
  await enqueuePickedPhoto(request, result, device.photoFiles);
  return result.status;
}

/** Finishes an `enqueueWithPhoto` during which Android destroyed the app's activity. */
export async function resumePhotoRequest(familyId: string, device: PhotoServices): Promise<void> {
  const request = useSubmissionQueueStore.getState().photoRequest;
  if (request?.familyId !== familyId) return;
  await setPhotoRequest(null);
  await enqueuePickedPhoto(request, await device.photoPicker.getPendingResult(), device.photoFiles);
}

function listFileNames(submissions: QueuedSubmission[]): string[] {
  return submissions.flatMap(({ photo }) => photo?.fileName ?? []);
}

/** Deletes the files that an earlier launch left behind, and then each file whose submission leaves the queue. */
export function startPhotoCleanup(photoFiles: PhotoFiles): () => void {
  function deleteUnqueued(fileNames: string[]): void {
    const queuedFileNames = listFileNames(useSubmissionQueueStore.getState().submissions);
    const unqueuedFileNames = fileNames.filter((fileName) => !queuedFileNames.includes(fileName));
    // The next launch retries a failed deletion.
    void Promise.allSettled(unqueuedFileNames.map((fileName) => photoFiles.deletePhoto(fileName)));
  }

  void photoFiles.listPhotos().then(deleteUnqueued);
  return useSubmissionQueueStore.subscribe((_state, previous) => deleteUnqueued(listFileNames(previous.submissions)));
}
