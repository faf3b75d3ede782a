/** A camera frame reduced to a coarse grid of luma values. */
export interface LumaGrid {
  /** Row-major luma, 0 to 255. */
  cells: number[];
  frameWidth: number;
  frameHeight: number;
}

/** The front camera runs, with no preview, while this component is mounted. */
export interface PresenceCameraProps {
  onFrame(grid: LumaGrid): void;
  onError(error: Error): void;
}

export interface CameraAccess {
  hasFrontCamera: boolean;
  hasPermission: boolean;
}

export interface Camera {
  getAccess(): Promise<CameraAccess>;
  /** Opens Android's dialog. Resolves true when the permission is granted. */
  requestPermission(): Promise<boolean>;
}
