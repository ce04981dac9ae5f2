import { usePreferencesStore } from '../stores/preferencesStore';
import { arrangeSession, createFakeDevice } from '../testing';
import { startRecentsPreviewGuard } from './recentsPreview';
import { openChildProfile } from './session';

let device;
let stopGuard;

beforeEach(() => {
  device = createFakeDevice();
  stopGuard = startRecentsPreviewGuard(device);
  arrangeSession({ profile: 'parent' });
});

afterEach(() => stopGuard());

it("hides the preview of a parent's profile on a shared device", () => {
  expect(device.setRecentsPreviewHidden).toHaveBeenLastCalledWith(true);
});

it("shows the preview of a child's profile", () => {
  openChildProfile('mia');

  expect(device.setRecentsPreviewHidden).toHaveBeenLastCalledWith(false);
});

it("shows the preview of a parent's profile on a personal device", () => {
  usePreferencesStore.getState().setIsPersonalDevice(true);

  expect(device.setRecentsPreviewHidden).toHaveBeenLastCalledWith(false);
});
