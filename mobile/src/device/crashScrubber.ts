import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

function scrubFrame(frame: StackFrame): StackFrame {
  const { filename, abs_path, lineno, colno, in_app, platform } = frame;
  return { filename, abs_path, function: frame.function, lineno, colno, in_app, platform };
}

/** Drops the message, which can quote a name, a note, a photo's path or a token. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(scrubFrame) },
  };
}

/** Copies only the fields that locate a crash, so that a field added by a later SDK is not sent. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, contexts } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
