import type { Device, DeviceTokenInput, DeviceUpdate } from '../types';
import { fetchAllPages, sendRequest, type RequestOptions } from './client';

export function fetchDevices(options: RequestOptions): Promise<Device[]> {
  return fetchAllPages('/devices', options);
}

export function updateDevice(deviceId: string, data: DeviceUpdate): Promise<Device> {
  return sendRequest('PUT', `/devices/${deviceId}`, { data });
}

export function revokeDevice(deviceId: string): Promise<void> {
  return sendRequest('DELETE', `/devices/${deviceId}`);
}

export function registerDeviceToken(data: DeviceTokenInput): Promise<void> {
  return sendRequest('PUT', '/device-tokens', { data });
}
