import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../Permissions';

const IOS_PERMISSIONS: Record<PermissionKind, Permission> = {
  microphone: PERMISSIONS.IOS.MICROPHONE,
  camera: PERMISSIONS.IOS.CAMERA,
};

const ANDROID_PERMISSIONS: Record<PermissionKind, Permission> = {
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  camera: PERMISSIONS.ANDROID.CAMERA,
};

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  // In this library `denied` means that the system prompt can still be shown.
  denied: 'requestable',
  blocked: 'blocked',
  // iOS reports parental and device-management restrictions as `unavailable`.
  unavailable: 'blocked',
};

function getNativePermission(kind: PermissionKind): Permission {
  return Platform.OS === 'ios'
    ? IOS_PERMISSIONS[kind]
    : ANDROID_PERMISSIONS[kind];
}

export const devicePermissions: Permissions = {
  async check(kind) {
    return STATUS_BY_NATIVE_STATUS[await check(getNativePermission(kind))];
  },
  async request(kind) {
    return STATUS_BY_NATIVE_STATUS[await request(getNativePermission(kind))];
  },
  openSettings: () => openSettings('application'),
};
