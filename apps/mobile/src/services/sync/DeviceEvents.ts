/** The moments at which the app catches up. Each call returns its own undo. */
export interface DeviceEvents {
  /** Also called once with the present state. */
  onConnectivity: (listener: (online: boolean) => void) => () => void;
  onForeground: (listener: () => void) => () => void;
}
