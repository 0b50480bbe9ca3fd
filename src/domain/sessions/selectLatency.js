/**
 * Returns the name of the setting that holds the latency of an output route, and its value or else
 * the device's default.
 * @param {'speaker' | 'wired' | 'bluetooth' | 'unknown'} outputRoute
 * @param {{latencyMs: number | null, bluetoothLatencyMs: number | null}} settings
 * @param {{defaultLatencyMs: number, defaultBluetoothLatencyMs: number}} device
 * @returns {{settingName: 'latencyMs' | 'bluetoothLatencyMs', latencyMs: number}}
 */
export function selectLatency(outputRoute, settings, device) {
  return outputRoute === 'bluetooth'
    ? {
        settingName: 'bluetoothLatencyMs',
        latencyMs:
          settings.bluetoothLatencyMs ?? device.defaultBluetoothLatencyMs,
      }
    : {
        settingName: 'latencyMs',
        latencyMs: settings.latencyMs ?? device.defaultLatencyMs,
      };
}
