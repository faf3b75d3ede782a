type CameraSessionModule = typeof import('./openCameraSession');

/**
 * Loads the module that imports vision-camera, whose import starts CameraX.
 * Metro passes an error in a late `require` to the global handler as fatal, so
 * the handler is replaced for the duration of the call, and the error thrown.
 */
export function loadCameraSession(): CameraSessionModule {
  const globalHandler = ErrorUtils.getGlobalHandler();
  const loadErrors: unknown[] = [];
  ErrorUtils.setGlobalHandler(error => loadErrors.push(error));
  try {
    const cameraSession: CameraSessionModule = require('./openCameraSession');
    if (loadErrors.length > 0) {
      throw loadErrors[0];
    }
    return cameraSession;
  } finally {
    ErrorUtils.setGlobalHandler(globalHandler);
  }
}
