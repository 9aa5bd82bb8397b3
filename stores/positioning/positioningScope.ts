import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '@/domain/geodesy/localFrame';
import type { Pose } from '@/domain/positioning/pose';
import type { ReceiverStatus } from '@/domain/positioning/receiverFeed';
import type { CameraHandle } from '@/services/camera/cameraService';
import type { Unsubscribe } from '@/services/subscription';

import type { AppResources } from '../resources';
import { createCompassMonitor } from './compassMonitor';
import { createFocalLengthReader } from './focalLengthReader';
import { createPoseTracker } from './poseTracker';
import { readPositionStatus, type PositionStatus } from './positionStatus';
import { createReceiverAlerts } from './receiverAlerts';
import { createReceiverSource, type ReceiverSource } from './receiverSource';
import { createSubscriptionSwitch } from './subscriptionSwitch';

type ReceiverStores = Pick<
  ReceiverSource,
  'bluetoothStore' | 'connectionStore' | 'savedReceiverStore'
>;

export interface PositioningScope extends ReceiverStores {
  /** Changes at most four times a second, and at once when the source changes. */
  poseStore: StoreApi<PositionStatus>;
  /** Null unless a receiver is connected. */
  receiverStatusStore: StoreApi<ReceiverStatus | null>;
  /** Returns the pose for this frame. It allocates nothing: the next call overwrites the result. */
  readPose(): Readonly<Pose>;
  /** Runs the device location and the motion sensors until every caller has unsubscribed. */
  startTracking(): Unsubscribe;
  /** Places the user at `position` while there is no fix. The latest caller's position applies. */
  addFallbackPosition(position: LatLon): Unsubscribe;
  measureFocalLength(camera: CameraHandle): Promise<void>;
}

const STATUS_INTERVAL_MS = 250;

/** Unchanged parts keep their identity, and an unchanged state notifies no subscriber. */
function replaceState<State>(store: StoreApi<State>, state: State): void {
  store.setState(replaceEqualDeep(store.getState(), state), true);
}

export async function createPositioningScope(app: AppResources): Promise<PositioningScope> {
  const receiverSource = await createReceiverSource(app);
  const { bluetoothStore, connectionStore, savedReceiverStore } = receiverSource;
  const tracker = createPoseTracker(app, receiverSource);
  const compass = createCompassMonitor(app.services);
  const showReceiverAlerts = createReceiverAlerts(app, connectionStore);
  const poseStore = createStore(() => readPositionStatus(tracker, compass, undefined));
  const receiverStatusStore = createStore<ReceiverStatus | null>(() => null);
  const fallbackPositions = new Set<LatLon>();
  let trackingCount = 0;

  function publishStatus(): void {
    const receiverStatus = receiverSource.getStatus(app.services.clock.getMonotonicMs());
    const receiver = receiverSource.getConnectedReceiver();
    replaceState(poseStore, readPositionStatus(tracker, compass, receiver));
    replaceState(receiverStatusStore, receiverStatus);
    showReceiverAlerts(receiverStatus);
  }

  function handleSourceData(): void {
    if (tracker.selectFix()?.source !== poseStore.getState().fix?.source) publishStatus();
  }

  const setMotionOn = createSubscriptionSwitch(tracker.watchMotion);
  const setCompassOn = createSubscriptionSwitch(compass.watchCompass);
  const setLocationOn = createSubscriptionSwitch(() => tracker.watchLocation(handleSourceData));
  const setStatusTimerOn = createSubscriptionSwitch(() => {
    const timer = setInterval(publishStatus, STATUS_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  function updateSubscriptions(): void {
    const { isForeground, permissions } = app.deviceStore.getState();
    const isRunning = isForeground && !app.signal.aborted;
    const isTracking = isRunning && trackingCount > 0;
    const isLocating = isTracking && ['granted', 'approximate'].includes(permissions.location);
    setMotionOn(isTracking);
    setCompassOn(isLocating);
    setLocationOn(isLocating);
    setStatusTimerOn(isTracking || (isRunning && connectionStore.getState().connection !== null));
    publishStatus();
  }

  function updateFallbackPosition(): void {
    tracker.setFallbackPosition([...fallbackPositions].pop() ?? null);
    publishStatus();
  }

  receiverSource.setDataListener(handleSourceData);
  connectionStore.subscribe(updateSubscriptions);
  app.deviceStore.subscribe(updateSubscriptions);
  app.signal.addEventListener('abort', updateSubscriptions);

  return {
    bluetoothStore,
    connectionStore,
    savedReceiverStore,
    poseStore,
    receiverStatusStore,
    readPose: tracker.readPose,
    measureFocalLength: createFocalLengthReader(app),
    startTracking() {
      trackingCount++;
      updateSubscriptions();
      return () => {
        trackingCount--;
        // One screen stops tracking just before the next starts, and the fix must survive that.
        void Promise.resolve().then(updateSubscriptions);
      };
    },
    addFallbackPosition({ lat, lon }) {
      const position = { lat, lon };
      fallbackPositions.add(position);
      updateFallbackPosition();
      return () => {
        fallbackPositions.delete(position);
        updateFallbackPosition();
      };
    },
  };
}
